import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { isoDate, shanghaiDateTime } from '@/core/common/dates';
import { formatNav, formatYield } from '@/core/common/format';
import type { ChartedPeriod } from '@/core/funds/analysis/fundPeriod';
import { returnSince } from '@/core/funds/figures';
import { quartileOf } from '@/core/funds/scores/peerRankings';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { FundDetail } from '@/hooks/funds/useFundDetail';
import { percentChange, type Fact } from '@/components/ui/figures/figures';
import { Headline } from '@/components/ui/figures/Headline';
import { Text } from '@/components/ui/Text';
import { QUARTILE_TONES } from '../quartileTones';

function periodText(t: TFunction, { period, days, isShortened }: ChartedPeriod): string {
  if (isShortened && days.length > 0) return t('fund.returnSince', { date: isoDate(days[0]) });
  return t('fund.returnOver', { period: t(`period.${period}`) });
}

/** The latest price. A money fund's NAV never moves, so it has its yield and its income in place of one. */
function Quote({ detail: { fund, figures, estimate } }: { detail: FundDetail }): ReactElement {
  const { t } = useTranslation();
  const isMoney = fund.type === 'money';
  const { label, text }: Fact = isMoney
    ? { label: t('fund.sevenDayYield'), text: formatYield(figures.sevenDayYield) }
    : { label: t('fund.unitNav'), text: formatNav(figures.navE4) };
  const change = percentChange(figures.dayReturn);
  return (
    <View style={styles.quote}>
      <View accessible role="group" aria-label={`${label}: ${text}`}>
        <Text kind="note" tone="supporting" align="right">
          {label}
        </Text>
        <Text kind="feature" align="right">
          {text}
        </Text>
      </View>
      <Text kind={isMoney ? 'fine' : 'label'} tone={change.tone} align="right">
        {isMoney ? t('fund.income', { income: formatNav(figures.incomePer10kE4) }) : change.text}
      </Text>
      {estimate && !isMoney && (
        <Text kind="fine" tone="warning" align="right">
          {t('fund.estimate', { nav: formatNav(estimate.navE4), time: shanghaiDateTime(estimate.atMs).slice(5) })}
        </Text>
      )}
    </View>
  );
}

/** The charted period's return and its rank among the fund's peers, beside the latest price. */
export function FundHeadline({ detail, charted }: { detail: FundDetail; charted: ChartedPeriod }): ReactElement {
  const { t } = useTranslation();
  const { period, days } = charted;
  const rank = period === 'all' || period === 'manager' ? null : detail.ranks[period];
  const quartile = quartileOf(rank);
  return (
    <View style={styles.line}>
      <View style={styles.headline}>
        <Headline
          label={periodText(t, charted)}
          {...percentChange(returnSince(detail.growth, days.length > 1 ? days[0] : null))}
        >
          {rank && (
            <Text kind="label" tone={quartile && QUARTILE_TONES[quartile]}>
              {t('fund.rankAmongPeers', { ...rank })}
            </Text>
          )}
        </Headline>
      </View>
      <Quote detail={detail} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.s },
  headline: { flex: 1 },
  quote: { maxWidth: '44%', gap: space.hair },
});
