import { HOUR_MS, shanghaiMidnightMs } from '@/core/common/dates';
import { formatPercent } from '@/core/common/format';
import { CLOSING_HOUR, type Timeline } from './calendar';
import type { Factors } from './factors';
import type { SampleIndex } from './indices';
import { feedInstant } from './session';
import type { Row } from './table';

const REPORT_COUNT = 40;

/** A closing report for each of the last trading days, told from the sample's own figures. */
export function sampleNews(
  [benchmark, ...sectors]: SampleIndex[],
  { bondYieldPct }: Factors,
  timeline: Timeline,
): Row[] {
  return Array.from({ length: REPORT_COUNT }, (_, ago) => {
    const dayIndex = timeline.publishedDayIndex - ago;
    const moved = ({ name, returns }: SampleIndex): string =>
      `${name}${returns[dayIndex] < 0 ? '下跌' : '上涨'}${formatPercent(Math.abs(returns[dayIndex]))}`;
    const ranked = sectors.toSorted((a, b) => b.returns[dayIndex] - a.returns[dayIndex]);
    return {
      id: `close-${timeline.dates[dayIndex]}`,
      title: `收评：${moved(benchmark)}，${ranked[0].name}表现居前`,
      body: [
        `${timeline.dates[dayIndex]}，${moved(benchmark)}，收于${benchmark.closes[dayIndex].toFixed(2)}点。`,
        `行业方面，${ranked.map(moved).join('，')}。`,
        `债券方面，十年期国债收益率报${bondYieldPct[dayIndex].toFixed(2)}%。本文依据示例数据生成。`,
      ].join('\n\n'),
      source: '样本财讯',
      publishedAt: feedInstant(shanghaiMidnightMs(timeline.days[dayIndex]) + (CLOSING_HOUR + 1) * HOUR_MS),
    };
  });
}
