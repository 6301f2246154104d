import type { ReactElement } from 'react';
import { shanghaiDateTime } from '@/core/common/dates';
import { E2 } from '@/core/common/money';
import type { Quote } from '@/core/market/quote';
import { useTranslation } from '@/hooks/common/useTranslation';
import { percentChange } from '../ui/figures/figures';
import { Text } from '../ui/Text';

/** What a fund's index did on a day for which the fund itself has no figure yet. */
export function IndexMove({ quote: { name, changePct, atMs } }: { quote: Quote }): ReactElement {
  const { t } = useTranslation();
  const { text, tone } = percentChange(changePct / E2);
  return (
    <Text kind="fine" tone="supporting">
      {`${t('ledger.trackedIndex', { name })} `}
      <Text kind="tag" tone={tone}>
        {text}
      </Text>
      {` · ${shanghaiDateTime(atMs).slice('YYYY-'.length)} · ${t('ledger.notInTotals')}`}
    </Text>
  );
}
