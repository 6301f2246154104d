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
    const turn = timeline.publishedTurn - ago;
    const moved = ({ name, returns }: SampleIndex): string =>
      `${name}${returns[turn] < 0 ? '下跌' : '上涨'}${formatPercent(Math.abs(returns[turn]))}`;
    const ranked = sectors.toSorted((a, b) => b.returns[turn] - a.returns[turn]);
    return {
      id: `close-${timeline.dates[turn]}`,
      title: `收评：${moved(benchmark)}，${ranked[0].name}表现居前`,
      body: [
        `${timeline.dates[turn]}，${moved(benchmark)}，收于${benchmark.closes[turn].toFixed(2)}点。`,
        `行业方面，${ranked.map(moved).join('，')}。`,
        `债券方面，十年期国债收益率报${bondYieldPct[turn].toFixed(2)}%。本文依据示例数据生成。`,
      ].join('\n\n'),
      source: '样本财讯',
      publishedAt: feedInstant(shanghaiMidnightMs(timeline.days[turn]) + (CLOSING_HOUR + 1) * HOUR_MS),
    };
  });
}
