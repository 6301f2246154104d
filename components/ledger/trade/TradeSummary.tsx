import type { ReactElement } from 'react';
import { FactStrip } from '@/components/ui/figures/Facts';
import type { Fact, Figure } from '@/components/ui/figures/figures';
import { formatMoney, formatNav, formatUnits } from '@/core/common/format';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { LegForm } from '@/hooks/ledger/useTradeForm';

/** What saving would record, kept beside the button as the user types. */
export function TradeSummary({ legs }: { legs: readonly LegForm[] }): ReactElement | null {
  const { t } = useTranslation();
  const [
    {
      entry: { kind },
      terms,
      posting,
      market,
    },
  ] = legs;
  if (!terms || kind === 'dividendChoice' || kind === 'adjustment') return null;

  const orPending = (value: number | null, format: (value: number) => string): Figure =>
    value === null ? { text: t('trade.pendingShort'), tone: 'information' } : { text: format(value) };
  const unitsFact = (leg: LegForm): Fact | false =>
    !!leg.terms &&
    kind !== 'cashDividend' && {
      label: t(leg.terms.type === 'sell' ? 'trade.unitsOut' : 'trade.unitsIn'),
      ...orPending(leg.posting?.figures?.unitsE2 ?? leg.terms.units, formatUnits),
    };
  const navE4 = posting?.figures?.navE4 ?? terms.nav;
  return (
    <FactStrip
      facts={[
        {
          label: t(`trade.cash.${kind}`),
          ...orPending(posting?.figures?.amountFen ?? terms.amount, (fen) =>
            formatMoney(fen, market?.fund.terms.currency),
          ),
        },
        legs.length === 1 && navE4 !== null && { label: t('trade.price'), text: formatNav(navE4) },
        ...legs.map(unitsFact),
      ]}
    />
  );
}
