import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { lastMonthsOf } from '@/core/funds/charts';
import { growthCurve, lastValueOf } from '@/core/market/growth';
import type { FundSeries } from '@/core/market/navSeries';
import { memoize } from '@/lib/common/memoize';
import { Sparkline } from '../charts/Sparkline';
import { Text } from '../ui/Text';
import { OneLineFundName } from './OneLineFundName';

interface FundTrendLineProps {
  name: string;
  detail: string;
  /** Without it, there is no sparkline. */
  fund: FundSeries | null;
  /** Shown at the line's end. */
  children?: ReactNode;
}

const TREND_MONTHS = 3;

const trendOf = memoize(({ type, series }: FundSeries) => lastMonthsOf(growthCurve(type, series), TREND_MONTHS));

/** A fund's name on one line, beside its last three months. */
export function FundTrendLine({ name, detail, fund, children }: FundTrendLineProps): ReactElement {
  const trend = fund && trendOf(fund);
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        <OneLineFundName name={name} kind="row" />
        <Text kind="fine" tone="supporting">
          {detail}
        </Text>
      </View>
      {trend && <Sparkline curve={trend} tone={lastValueOf(trend) < trend.values[0] ? 'loss' : 'gain'} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1 },
});
