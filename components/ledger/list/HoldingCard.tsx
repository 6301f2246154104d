import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FundTrendLine } from '@/components/funds/FundTrendLine';
import { openHolding } from '@/components/links';
import { Card } from '@/components/ui/Card';
import { FigureColumn } from '@/components/ui/figures/FigureColumn';
import { percentChange } from '@/components/ui/figures/figures';
import { FittedText } from '@/components/ui/figures/FittedText';
import { ItemLine } from '@/components/ui/ItemLine';
import { Tag, TagRow } from '@/components/ui/Tag';
import { space } from '@/constants/scales';
import { formatMoney, formatMoneyChange, formatPercent, formatPercentChange, formatUnits } from '@/core/common/format';
import { sum } from '@/core/common/math/sum';
import { E2 } from '@/core/common/money';
import { differingDividends } from '@/core/ledger/accounting/dividends';
import type { Position } from '@/core/ledger/accounting/position';
import { isSoldOut } from '@/core/ledger/reports/holdingList';
import type { Holding } from '@/core/ledger/reports/holdings';
import { likelyReinvestments } from '@/core/ledger/reports/upgradeSummary';
import type { Quote } from '@/core/market/quote';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useFundNames } from '@/hooks/funds/useFundNames';
import { memoize } from '@/lib/common/memoize';
import { IndexMove } from '../IndexMove';
import { profitFigure } from '../profitFigure';
import { holdingColumns } from './HoldingHeadings';

interface HoldingCardProps {
  holding: Holding;
  indexQuote: Quote | null;
  account: string | undefined;
}

const dividendsToCheck = memoize(
  (position: Position) => differingDividends(position).length + likelyReinvestments(position).length,
);

function dividendsToCheckIn({ positions }: Holding): number {
  return sum(positions, (position) => dividendsToCheck(position));
}

const WORD_JOINER = '\u2060';

/** A line may otherwise break between the sign and the currency, and a loss would then read as a gain. */
function afterWords(words: string, change: string): string {
  return words ? words + change.replace(/^[+-]/, `$&${WORD_JOINER}`) : change;
}

export function needsAttention(holding: Holding): boolean {
  return holding.oversoldCount + dividendsToCheckIn(holding) > 0;
}

/** A fund whose prices the device has never had. Its trades can still be opened. */
export function UnpricedFundCard({ code, account }: { code: string; account: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const nameOf = useFundNames(true);
  return (
    <Card onPress={() => openHolding(code, account)}>
      <ItemLine tileIcon={{ icon: 'clock', tone: 'information' }} title={nameOf(code)} detail={t('ledger.unpriced')} />
    </Card>
  );
}

export const HoldingCard = memo(function HoldingCard({ holding, indexQuote, account }: HoldingCardProps): ReactElement {
  const { t } = useTranslation();
  const { fund, move, dayReturn, totalReturn, profitFen, pendingCount, oversoldCount, currency } = holding;
  const units = isSoldOut(holding)
    ? t('ledger.soldOut')
    : t('ledger.unitCount', { units: formatUnits(holding.unitsE2) });
  const detail = `${fund.code} · ${units}`;
  const [value, weight] = [formatMoney(holding.marketValueFen, currency), formatPercent(holding.weight)];
  const cost = `${t('ledger.shortCost')} ${formatMoney(holding.costFen, currency)}`;
  const estimate = move?.estimated ? `${t('ledger.estimate')} ` : '';
  const toCheckCount = dividendsToCheckIn(holding);
  const tags = (
    [
      { count: oversoldCount, tone: 'danger', icon: 'alert-circle', text: 'ledger.needsAttention' },
      { count: pendingCount, tone: 'information', icon: 'clock', text: 'ledger.pendingCount' },
      { count: toCheckCount, tone: 'warning', icon: 'gift', text: 'dividend.toCheck' },
    ] as const
  ).flatMap(({ count, text, ...look }) => (count > 0 ? { ...look, label: t(text, { count }) } : []));
  // A screen reader cannot see the headings over the list, so each figure is named here.
  const spoken = [
    fund.name,
    detail,
    `${t('ledger.column.value')} ${value}`,
    `${t('ledger.column.weight')} ${weight}`,
    cost,
    `${t('ledger.column.day')} ${estimate}${profitFigure(move?.changeFen ?? null, dayReturn, currency).text}`,
    `${t('ledger.column.return')} ${profitFigure(profitFen, totalReturn, currency).text}`,
    ...(indexQuote
      ? [t('ledger.trackedIndex', { name: indexQuote.name }), formatPercentChange(indexQuote.changePct / E2)]
      : []),
    ...tags.map(({ label }) => label),
  ];

  return (
    <Card label={spoken.join(', ')} onPress={() => openHolding(fund.code, account)} style={styles.card}>
      <FundTrendLine name={fund.name} detail={detail} fund={fund} />
      <View style={holdingColumns.row}>
        <View style={holdingColumns.value}>
          <View style={holdingColumns.valueAndWeight}>
            <FittedText kind="label" style={styles.shrinks}>
              {value}
            </FittedText>
            <FittedText kind="fine" style={styles.shrinks}>
              {weight}
            </FittedText>
          </View>
          <FittedText kind="fine" tone="supporting">
            {cost}
          </FittedText>
        </View>
        <FigureColumn
          figure={percentChange(dayReturn)}
          detail={move ? afterWords(estimate, formatMoneyChange(move.changeFen, currency)) : ''}
          align="right"
          style={holdingColumns.day}
        />
        <FigureColumn
          figure={percentChange(totalReturn)}
          detail={formatMoneyChange(profitFen, currency)}
          align="right"
          style={holdingColumns.return}
        />
      </View>
      {indexQuote && <IndexMove quote={indexQuote} />}
      {tags.length > 0 && (
        <TagRow>
          {tags.map((tag) => (
            <Tag key={tag.icon} {...tag} />
          ))}
        </TagRow>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingHorizontal: space.m, paddingVertical: space.s },
  shrinks: { flexShrink: 1 },
});
