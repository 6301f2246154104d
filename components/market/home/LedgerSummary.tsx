import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from '@/components/charts/LineChart';
import { PeriodChoice } from '@/components/charts/PeriodChoice';
import type { ChartLine } from '@/components/charts/plot';
import { LedgerHeadline } from '@/components/ledger/LedgerHeadline';
import { UpgradeNotice } from '@/components/ledger/UpgradeNotice';
import { moneyChange } from '@/components/ui/figures/figures';
import { Pill } from '@/components/ui/Pill';
import { size, space } from '@/constants/scales';
import { isoDate } from '@/core/common/dates';
import type { Period } from '@/core/funds/fund';
import { lastValueOf } from '@/core/market/growth';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { LedgerView } from '@/hooks/ledger/useLedger';
import { useProfitCurve } from '@/hooks/ledger/useLedgerAnalysis';
import { useSettings } from '@/stores/user/settings';

function choosePeriod(homePeriod: Period): void {
  useSettings.setState({ homePeriod });
}

/** My total, what it made on the day and over a period, and that period's curve. */
export function LedgerSummary({ ledger }: { ledger: LedgerView }): ReactElement {
  const { t } = useTranslation();
  const period = useSettings((settings) => settings.homePeriod);
  const hidesAmounts = useSettings((settings) => settings.hidesAmounts);
  const curve = useProfitCurve(ledger, period);
  const lines = useMemo(
    (): ChartLine[] | null =>
      curve && [{ label: t('ledger.profit'), curve, tone: lastValueOf(curve) < 0 ? 'loss' : 'gain' }],
    [t, curve],
  );
  // Over the whole ledger, the period's P/L is the total P/L that the headline shows anyway.
  const periodProfit =
    curve && period !== 'all'
      ? { label: t('home.profitSince', { date: isoDate(curve.days[0]) }), ...moneyChange(lastValueOf(curve)) }
      : undefined;
  return (
    <>
      <LedgerHeadline
        canHide
        ledger={ledger}
        profit={periodProfit}
        action={<Pill icon="book-open" label={t('tools.ledger.title')} onPress={() => router.push('/ledger')} />}
      />
      <UpgradeNotice canHide ledger={ledger} />
      {lines && (
        <View style={styles.chart}>
          <LineChart
            key={period}
            title={t('home.curve')}
            measure={hidesAmounts ? 'hiddenFen' : 'profitFen'}
            lines={lines}
            height={size.shortChart}
          />
          <PeriodChoice value={period} onChange={choosePeriod} allLabel={t('home.allTime')} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.s },
});
