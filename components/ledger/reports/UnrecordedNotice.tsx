import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/core/ledger/accounting/holdings';
import { sum } from '@/core/common/math/sum';
import { openHolding } from '@/components/links';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

/** A dividend lowers the NAV at once, and comes back into the figures only when it is recorded. */
export function UnrecordedNotice({ ledger }: { ledger: Ledger }): ReactElement | null {
  const { t } = useTranslation();
  const owing = ledger.holdings.filter((holding) => holding.unrecordedDividends.length > 0);
  const count = sum(owing, (holding) => holding.unrecordedDividends.length);
  return count === 0 ? null : (
    <Notice tone="warning" text={t('analysis.unrecorded', { count })}>
      <Button look="outlined" label={t('analysis.record')} onPress={() => openHolding(owing[0].fund.code)} />
    </Notice>
  );
}
