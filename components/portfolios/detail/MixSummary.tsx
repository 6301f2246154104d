import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { formatPercent } from '@/core/common/format';
import { WHOLE_BP, type Mix } from '@/core/portfolios/mix';
import { MixBar } from '@/components/charts/MixBar';
import { OneLineFundName } from '@/components/funds/OneLineFundName';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/common/useTranslation';
import { SliceDot } from '../FigureTable';

/** A mix at a glance: its bar, over its funds in two columns. */
export function MixSummary({ mix, nameOf }: { mix: Mix; nameOf: (fundCode: string) => string }): ReactElement {
  const { t } = useTranslation();
  const funds = mix.map(({ fundCode, weight }) => ({
    fundCode,
    name: nameOf(fundCode),
    percent: formatPercent(weight / WHOLE_BP).replace('.00', ''),
  }));
  const spoken = `${t('portfolio.latestTarget')}: ${funds.map(({ name, percent }) => `${name} ${percent}`).join(', ')}`;
  return (
    <View accessible role="group" aria-label={spoken}>
      <Card style={styles.card}>
        <MixBar mix={mix} />
        <View style={styles.funds}>
          {funds.map(({ fundCode, name, percent }, place) => (
            <View key={fundCode} style={styles.fund}>
              <SliceDot place={place} />
              <View style={styles.name}>
                <OneLineFundName name={name} kind="note" />
              </View>
              <Text kind="tag" tone="supporting">
                {percent}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s, padding: space.m },
  funds: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.xs },
  fund: { width: '47%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flex: 1 },
});
