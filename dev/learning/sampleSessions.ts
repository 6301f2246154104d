import { DAY_MS, HOUR_MS, shanghaiDay, shanghaiMidnightMs } from '@/core/common/dates';
import type { LiveSession } from '@/core/learning/session';
import { TEST_LOGINS, type TestLogin } from '../user/logins';
import { SAMPLE_VIDEO_URL } from './sampleVideo';

type Sample = Pick<LiveSession<never>, 'id' | 'kind' | 'title' | 'guest' | 'summary'> & { daysAhead: number };

export const ON_AIR_ID = 'bond-funds';

// The guests are invented.
const SAMPLES: Sample[] = [
  {
    id: ON_AIR_ID,
    daysAhead: 0,
    kind: 'session',
    title: 'Why did my bond fund fall?',
    guest: 'He Jing, bond fund manager',
    summary:
      'When yields rise by one point, a fund with a duration of three years loses about 3%. We work through what that means for short and long bond funds, and take your questions.',
  },
  {
    id: 'quarterly-reports',
    daysAhead: 2,
    kind: 'session',
    title: '十分钟读懂基金季报',
    guest: '沈知秋，理财规划师',
    summary: '前十大重仓、规模变化、基金经理的运作分析：哪些值得细读，哪些早已过时。欢迎提前在评论区留下问题。',
  },
  {
    id: 'index-costs',
    daysAhead: 6,
    kind: 'interview',
    title: 'Inside an index fund',
    guest: 'Luo Wen, index fund manager',
    summary:
      'Two funds follow one index and end the year apart. We ask where the difference goes: fees, idle cash, dividends and the days when the index changes.',
  },
  {
    id: 'yearly-checkup',
    daysAhead: -4,
    kind: 'session',
    title: 'A yearly check-up for your funds',
    guest: 'Zhou Heng, financial planner',
    summary:
      'Four questions for each holding: is the manager the same, is the style the same, has it grown too large, and would you buy it today?',
  },
  {
    id: 'worst-year',
    daysAhead: -11,
    kind: 'interview',
    title: '回撤最深的那一年，我学到了什么',
    guest: '程远山，权益基金经理',
    summary: '一位基金经理复盘自己最难的一年：哪些是判断失误，哪些只是运气不好，以及他后来如何给单一行业设上限。',
  },
];

/** At 20:00 in Shanghai, but for the one on air, which began on the last hour. */
export function sampleSessions(nowMs: number): LiveSession<number>[] {
  const tonightMs = shanghaiMidnightMs(shanghaiDay(nowMs)) + 20 * HOUR_MS;
  return SAMPLES.map(({ daysAhead, ...words }) => ({
    ...words,
    startAt: daysAhead === 0 ? nowMs - (nowMs % HOUR_MS) : tonightMs + daysAhead * DAY_MS,
    state: daysAhead === 0 ? 'live' : daysAhead > 0 ? 'scheduled' : 'ended',
    streamUrl: SAMPLE_VIDEO_URL,
    replayUrl: daysAhead < 0 ? SAMPLE_VIDEO_URL : null,
    isPublished: true,
    revision: 1,
  }));
}

/** Oldest first. */
export const SAMPLE_COMMENTS: [TestLogin, string][] = [
  [TEST_LOGINS.moderator, 'Welcome. Leave your questions here, and we will put them to our guest.'],
  [TEST_LOGINS.investor, 'Where do I find a fund’s duration?'],
  [TEST_LOGINS.secondPlanner, '可以看年报和中报里的利率敏感性分析，大致能倒推出来。'],
  [TEST_LOGINS.planner, 'Higher yields also mean more income afterwards, so time repairs part of the fall.'],
];
