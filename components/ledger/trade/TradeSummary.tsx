import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNav, formatUnits, formatYuan } from '@/core/common/format';
import { tradeKind, type TradeTerms } from '@/core/ledger/model/trade';
import { FactStrip } from '@/components/ui/Facts';
import type { Figure } from '@/components/ui/figures';

/** What saving would record, kept beside the button as the user types. */
export function TradeSummary({ terms }: { terms: TradeTerms }): ReactElement {
  const { t } = useTranslation();
  const kind = tradeKind(terms);
  const orPending = (value: number | null, format: (value: number) => string): Figure =>
    value === null ? { text: t('trade.pendingShort'), tone: 'information' } : { text: format(value) };
  return (
    <FactStrip
      facts={[
        { label: t(`trade.cash.${kind}`), ...orPending(terms.amount, formatYuan) },
        terms.nav !== null && { label: t('trade.price'), text: formatNav(terms.nav) },
        kind !== 'cashDividend' && {
          label: t(kind === 'sell' ? 'trade.unitsOut' : 'trade.unitsIn'),
          ...orPending(terms.units, formatUnits),
        },
      ]}
    />
  );
}
