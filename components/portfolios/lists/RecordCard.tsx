import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { unpackCurve } from '@/core/market/packedCurve';
import type { PortfolioRecord } from '@/core/portfolios/record/record';
import { usePerson } from '@/hooks/community/usePerson';
import { performanceFacts } from '../backtest/performanceFacts';
import { Sparkline } from '@/components/charts/Sparkline';
import { Card } from '@/components/ui/Card';
import { FactStrip } from '@/components/ui/Facts';
import { percentChange } from '@/components/ui/figures';
import { TagRow } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { activePeriodText } from '../figures';
import { portfolioHref } from '../links';
import { StatusTags } from '../StatusTags';

export function RecordCard({ record }: { record: PortfolioRecord }): ReactElement {
  const { t } = useTranslation();
  const owner = usePerson(record.ownerId).data;
  const curve = useMemo(() => unpackCurve(record.curve), [record.curve]);
  const gain = percentChange(record.cumulativeReturn);
  const [annualised, drawdown] = performanceFacts(t, record.performance);
  return (
    <Card onPress={() => router.push(portfolioHref(record))}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text kind="row">{record.name}</Text>
          <Text kind="note" tone="supporting">
            {[owner?.displayName, activePeriodText(t, record)].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Sparkline curve={curve} tone={gain.tone} />
      </View>
      <FactStrip
        kind="row"
        facts={[
          { ...gain, label: t('portfolios.order.return') },
          { ...annualised, label: t('portfolios.annualised') },
          { ...drawdown, label: t('portfolios.drawdown') },
        ]}
      />
      <TagRow>
        <StatusTags record={record} />
        <Text kind="fine" tone="faint" align="right" style={styles.fees}>
          {t('portfolio.beforeFees')}
        </Text>
      </TagRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1, gap: space.hair },
  fees: { flexGrow: 1 },
});
