import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { formatPoints } from '@/core/common/format';
import type { StockHolding } from '@/core/funds/stocks/stocks';
import { openStock } from '@/components/links';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

export function FundHoldings({ holdings }: { holdings: readonly StockHolding[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('fund.topHoldings')}>
        {holdings.length > 0 && (
          <Text kind="note" tone="supporting">
            {t('stocks.reported', { date: holdings[0].reportDate })}
          </Text>
        )}
      </SectionTitle>
      <Card style={styles.card}>
        {holdings.length === 0 && <Text tone="supporting">{t('fund.noHoldings')}</Text>}
        {holdings.map(({ stockCode, stockName, weightPct }) => (
          <Touchable key={stockCode} onPress={() => openStock(stockCode)} style={styles.line}>
            <View style={styles.stock}>
              <Text>{stockName}</Text>
              <Text kind="fine" tone="faint">
                {stockCode}
              </Text>
            </View>
            <Text kind="row">{formatPoints(weightPct)}</Text>
            <Icon name="chevron-right" tone="supporting" />
          </Touchable>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  stock: { flex: 1 },
});
