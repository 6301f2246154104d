import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { unpackCurve } from '@/core/market/packedCurve';
import type { PortfolioRecord } from '@/core/portfolios/record/record';
import { useTranslation } from '@/hooks/common/useTranslation';
import { usePerson } from '@/hooks/community/usePerson';
import { Sparkline } from '@/components/charts/Sparkline';
import { RoleBadge } from '@/components/community/people/RoleBadge';
import { Card } from '@/components/ui/Card';
import { FactStrip } from '@/components/ui/figures/Facts';
import { Tag, TagRow } from '@/components/ui/Tag';
import { FinePrint, Text } from '@/components/ui/Text';
import { performanceFacts } from '../backtest/performanceFacts';
import { activePeriodText, afterFeesFact, beforeFeesFact, portfolioName } from '../figures';
import { portfolioHref } from '../links';
import { audienceText, StatusTag } from '../StatusTag';

export function RecordCard({ record }: { record: PortfolioRecord }): ReactElement {
  const { t } = useTranslation();
  const owner = usePerson(record.ownerId).data;
  const curve = useMemo(() => unpackCurve(record.curveAfterFees), [record.curveAfterFees]);
  const gain = afterFeesFact(t, record.returnAfterFees);
  const [, drawdown] = performanceFacts(t, record.performance);
  return (
    <Card onPress={() => router.push(portfolioHref(record))}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text kind="row">{portfolioName(t, record)}</Text>
          {owner && (
            <TagRow>
              <Text kind="note" tone="supporting">
                {owner.displayName}
              </Text>
              <RoleBadge of={owner.role} />
            </TagRow>
          )}
        </View>
        <Sparkline curve={curve} tone={gain.tone} />
      </View>
      <FactStrip
        kind="row"
        facts={[
          gain,
          { ...beforeFeesFact(t, record), tone: 'supporting' },
          { ...drawdown, label: t('portfolios.drawdown') },
        ]}
      />
      <TagRow>
        <StatusTag record={record} />
        {record.codesWithoutFees.length > 0 && <Tag tone="warning" label={t('fees.incomplete')} />}
        <FinePrint>{`${activePeriodText(t, record)} · ${audienceText(t, record)}`}</FinePrint>
      </TagRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1, gap: space.hair },
});
