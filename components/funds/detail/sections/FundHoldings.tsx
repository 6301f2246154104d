import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { formatPoints } from '@/core/common/format';
import { E2 } from '@/core/common/money';
import { totalWeightPctOf } from '@/core/funds/stocks/stocks';
import { industriesOf, type TopHolding, type TopHoldings } from '@/core/funds/stocks/topHoldings';
import { Meter } from '@/components/charts/Meter';
import { openStock } from '@/components/links';
import { Card } from '@/components/ui/Card';
import { percentChange, type Figure } from '@/components/ui/figures/figures';
import { Icon } from '@/components/ui/Icon';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { FinePrint, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/hooks/common/useTranslation';

function weightChange(t: TFunction, { weightPct, priorWeightPct = null }: TopHolding): Figure {
  if (priorWeightPct === null) return { text: t('institutions.change.new'), tone: 'information' };
  const { text, tone } = percentChange((weightPct - priorWeightPct) / E2);
  return { text: t('topTen.change', { change: text }), tone };
}

function StockLine({ holding, change }: { holding: TopHolding; change: Figure | null }): ReactElement {
  const { stockCode, stockName, industry, weightPct } = holding;
  return (
    <Touchable onPress={() => openStock(stockCode)} style={styles.line}>
      <View style={styles.stock}>
        <Text>{stockName}</Text>
        <FinePrint>{industry ? `${stockCode} · ${industry}` : stockCode}</FinePrint>
      </View>
      <View>
        <Text kind="row" align="right">
          {formatPoints(weightPct)}
        </Text>
        {change && (
          <FinePrint tone={change.tone} align="right">
            {change.text}
          </FinePrint>
        )}
      </View>
      <Icon name="chevron-right" tone="supporting" />
    </Touchable>
  );
}

function Industries({ holdings }: { holdings: readonly TopHolding[] }): ReactElement {
  const { t } = useTranslation();
  const totalPct = totalWeightPctOf(holdings);
  return (
    <Card>
      <Text kind="row">{t('topTen.industries')}</Text>
      {industriesOf(holdings).map(({ industry, weightPct }) => (
        <Meter
          key={industry}
          label={industry ?? t('topTen.unknownIndustry')}
          value={totalPct && (100 * weightPct) / totalPct}
          text={formatPoints(weightPct)}
          tone="information"
        />
      ))}
    </Card>
  );
}

export function FundHoldings({ holdings }: { holdings: TopHoldings }): ReactElement {
  const { t } = useTranslation();
  const { topHoldings, priorReportDate, formerTopHoldings } = holdings;
  const hasIndustries = topHoldings.some(({ industry }) => industry);
  const notes = [
    t('topTen.total', { weight: formatPoints(totalWeightPctOf(topHoldings)) }),
    priorReportDate ? t('topTen.against', { date: priorReportDate }) : t('topTen.firstReport'),
    formerTopHoldings.length > 0 &&
      t('topTen.left', { names: formerTopHoldings.map(({ stockName }) => stockName).join(' · ') }),
    !hasIndustries && t('topTen.noIndustries'),
  ];
  return (
    <>
      <SectionTitle title={t('fund.topHoldings')}>
        {topHoldings.length > 0 && (
          <Text kind="note" tone="supporting">
            {t('stocks.reported', { date: topHoldings[0].reportDate })}
          </Text>
        )}
      </SectionTitle>
      <Card style={styles.card}>
        {topHoldings.map((holding) => (
          <StockLine
            key={holding.stockCode}
            holding={holding}
            change={priorReportDate ? weightChange(t, holding) : null}
          />
        ))}
        {topHoldings.length === 0 ? (
          <Text tone="supporting">{t('fund.noHoldings')}</Text>
        ) : (
          <FinePrint>{notes.filter(Boolean).join('\n')}</FinePrint>
        )}
      </Card>
      {hasIndustries && <Industries holdings={topHoldings} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  stock: { flex: 1 },
});
