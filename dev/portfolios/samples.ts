import type { FundType } from '@/core/funds/fund';
import type { Description } from '@/core/portfolios/portfolio';
import { TEST_LOGINS, type TestLogin } from '../user/logins';

/** No weights close the portfolio. */
export type SampleStep = [monthsAgo: number, percents: Partial<Record<FundType, number>>, note?: string];

export interface SamplePortfolio {
  id: string;
  name: string;
  owner: TestLogin;
  followers: TestLogin[];
  isPrivate?: boolean;
  description?: Description;
  steps: SampleStep[];
}

const { investor, moderator, planner, secondPlanner } = TEST_LOGINS;

export const SAMPLE_PORTFOLIOS: SamplePortfolio[] = [
  {
    id: 'seasons',
    name: 'Four Seasons Balanced',
    description: {
      strategy:
        'About two fifths in bonds, and the rest in stocks at home and abroad. I rebalance two or three times a year, mostly to undo the drift.',
      audience: 'Savers who want growth, and can sit through a bad year',
      horizon: '3to5y',
    },
    owner: planner,
    followers: [investor, moderator, secondPlanner],
    steps: [
      [47, { bond: 40, equity: 25, index: 20, qdii: 15 }],
      [
        42,
        { bond: 35, equity: 30, index: 20, qdii: 15 },
        'Five points from bonds to stocks, as planned for the first half-year.',
      ],
      [38, { bond: 35, equity: 30, index: 20, qdii: 15 }, 'No new view. This only undoes the drift.'],
      [34, { bond: 35, equity: 25, index: 20, qdii: 20 }, 'A little more abroad, so that one market decides less.'],
      [
        30,
        { bond: 30, equity: 25, index: 20, qdii: 15, money: 10 },
        'Keeping a tenth in cash, to have something to buy with.',
      ],
      [
        25,
        { bond: 30, equity: 30, index: 25, qdii: 15 },
        'Putting the cash to work. I do not know where the bottom is.',
      ],
      [21, { bond: 30, equity: 30, index: 25, qdii: 15 }],
      [
        16,
        { bond: 35, equity: 20, hybrid: 10, index: 20, qdii: 15 },
        'Splitting the active part between two managers.',
      ],
      [12, { bond: 35, equity: 20, hybrid: 10, index: 20, qdii: 15 }, 'The yearly reset.'],
      [8, { bond: 35, equity: 20, hybrid: 10, index: 15, qdii: 20 }],
      [4, { bond: 40, equity: 25, index: 15, qdii: 20 }, 'The two active funds held the same stocks, so I kept one.'],
      [1, { bond: 40, equity: 25, index: 20, qdii: 15 }, 'Back to the long-term mix.'],
    ],
  },
  {
    id: 'rotation',
    name: 'Sector Rotation',
    owner: planner,
    followers: [],
    steps: [
      [40, { equity: 60, hybrid: 40 }],
      [33, { index: 70, hybrid: 30 }, 'Following the momentum into the index.'],
      [26, { equity: 80, money: 20 }],
      [18, {}, 'Closing this. The risk was more than I would ask a client to take.'],
    ],
  },
  {
    id: 'family',
    name: 'Family reserve',
    owner: planner,
    followers: [],
    isPrivate: true,
    steps: [[14, { bond: 70, money: 30 }]],
  },
  {
    id: 'steady',
    name: '知秋稳健固收+',
    description: {
      strategy: '以债券基金打底，权益仓位不超过两成，每年再平衡一次。',
      audience: '追求稳健、不想承受大幅波动的投资者',
      horizon: '1to3y',
    },
    owner: secondPlanner,
    followers: [moderator, planner],
    steps: [
      [54, { bond: 70, hybrid: 15, money: 15 }],
      [44, { bond: 70, hybrid: 20, money: 10 }, '权益仓位加到上限两成，之后只做再平衡。'],
      [32, { bond: 70, hybrid: 20, money: 10 }, '年度再平衡。'],
      [20, { bond: 65, hybrid: 10, index: 10, money: 15 }, '一半权益换成指数基金，降低对单个经理的依赖。'],
      [7, { bond: 70, hybrid: 10, index: 10, money: 10 }, '货币收益走低，挪一部分到债基。'],
    ],
  },
  {
    id: 'global',
    name: '知秋全球成长',
    owner: secondPlanner,
    followers: [moderator],
    steps: [
      [29, { qdii: 50, equity: 30, index: 20 }],
      [19, { qdii: 40, equity: 35, index: 25 }, '适当增加 A 股，海外仍是第一大仓位。'],
      [10, { qdii: 45, equity: 25, index: 20, bond: 10 }, '留一成债券，回撤时有钱可补。'],
      [3, { qdii: 45, equity: 25, index: 20, bond: 10 }],
    ],
  },
];
