import type { Topic } from '@/core/community/circle';
import type { ReportDetails } from '@/core/community/report';
import type { TEST_LOGINS } from '../user/logins';

/** Invented people with no sign-in. Each key is their id. */
export const SAMPLE_MEMBERS = {
  'sample-tao': { displayName: '陶然', bio: '定投第六年，主要买宽基。' },
  'sample-mei': { displayName: 'Mei Lawson', bio: 'Teacher in Chengdu. Slowly learning what I own.' },
  'sample-lao': { displayName: '老周看债', bio: '退休会计，只关心回撤。' },
  'sample-qing': { displayName: '青禾', bio: '' },
  'sample-tout': { displayName: '涨停王老师', bio: '' },
};

export type SampleUser = keyof typeof SAMPLE_MEMBERS | keyof typeof TEST_LOGINS;

export const PLANNER_BIOS = {
  planner: 'Fee-only planner in Shanghai. I care more about how much you hold than which fund it is.',
  secondPlanner: '理财师，从业十一年。先问这笔钱什么时候用，再谈买什么。',
};

export const PLANNER_CREDENTIALS = {
  planner: 'CFP®, sample certificate 000001',
  secondPlanner: '金融理财师（AFP），示例证书 000002',
};

export const TOPICS: Topic[] = [
  { id: 'first-steps', name: 'First steps', about: 'No question is too basic. Start here if funds are new to you.' },
  { id: 'regular-investing', name: '定投打卡', about: '记录每一期定投，互相提醒别半途而废。' },
  { id: 'index-funds', name: 'Index funds', about: 'Broad indices, fees, tracking error and valuation.' },
  { id: 'bonds-and-cash', name: '债基与现金管理', about: '短债、纯债和货币基金，聊聊求稳的那部分钱。' },
].map((topic) => ({ ...topic, isClosed: false }));

export const BLOCKED_WORDS = ['稳赚不赔', 'guaranteed profit'];

export interface SamplePost {
  id: string;
  /** A topic's id, or null for the circle of the market's first fund. */
  topic: string | null;
  by: SampleUser;
  hoursAgo: number;
  title?: string;
  text: string;
  /** A result for the market's first fund. */
  evidence?: 'backtest' | 'dca';
  pictures?: number;
  isTagged?: boolean;
  isPinned?: boolean;
  isFeatured?: boolean;
  likedBy?: SampleUser[];
  replies?: [author: SampleUser, text: string, answersIndex?: number][];
  reports?: [SampleUser, ReportDetails][];
}

export const POSTS: SamplePost[] = [
  {
    id: 'welcome',
    topic: 'first-steps',
    by: 'moderator',
    hoursAgo: 400,
    isPinned: true,
    text: 'Welcome. Three house rules: argue with the idea and not the person, never promise a return, and do not advertise. If you see any of those, report it and we will look the same day.',
    likedBy: ['sample-mei', 'sample-tao', 'planner'],
  },
  {
    id: 'drawdown',
    topic: 'first-steps',
    by: 'planner',
    hoursAgo: 7,
    pictures: 3,
    isTagged: true,
    isFeatured: true,
    title: 'Turn the drawdown into yuan',
    text: 'Before you look at a fund’s return, look at its worst drawdown and turn it into yuan. A 35% fall on ¥200,000 is ¥70,000, and it takes a 54% rise to get back.\n\nIf that number would make you sell, hold less of it. The return only belongs to people who were still there afterwards.',
    likedBy: ['sample-mei', 'sample-tao', 'sample-lao', 'sample-qing', 'secondPlanner'],
    replies: [
      ['sample-mei', 'Seeing it in yuan changed my mind at once. I had only ever thought in percentages.'],
      ['sample-lao', '同意。我只看两件事：最多亏过多少，多久涨回来。'],
      ['planner', 'Most people do. Try it on everything you hold, added together.', 0],
    ],
  },
  {
    id: 'sixty-forty',
    topic: 'index-funds',
    by: 'secondPlanner',
    hoursAgo: 4,
    isFeatured: true,
    evidence: 'backtest',
    title: '六四配置，每年只调一次',
    text: '别只看收益，先看最大回撤自己扛不扛得住。回测是事后挑的，点开卡片换一段时间再试试。',
    likedBy: ['sample-mei', 'sample-tao', 'sample-lao', 'sample-qing', 'planner'],
    replies: [
      ['sample-tao', '每季度调一次会不会更好？'],
      ['secondPlanner', '差别很小，费用却更多，可以自己改成每季度对比一下。', 0],
    ],
  },
  {
    id: 'share-classes',
    topic: 'first-steps',
    by: 'sample-mei',
    hoursAgo: 3,
    text: 'Why do so many funds come twice, once with an A and once with a C? The holdings look identical.',
    likedBy: ['sample-qing'],
    replies: [
      [
        'planner',
        'Same portfolio, different fees. A charges when you buy, and C takes a little every day instead. The longer you hold, the more A tends to win.',
      ],
    ],
  },
  {
    id: 'sixth-year',
    topic: 'regular-investing',
    by: 'sample-tao',
    hoursAgo: 20,
    pictures: 2,
    text: '第 68 期打卡。回头看，份额攒得最多的，恰恰是当时最不想扣款的那几个月。把扣款日设在发工资的第二天，是我做过最有用的决定。',
    likedBy: ['sample-qing', 'secondPlanner', 'investor'],
    replies: [['sample-qing', '我才第 5 期，已经想停了，看到这篇再坚持一下。']],
  },
  {
    id: 'when-to-stop',
    topic: 'regular-investing',
    by: 'secondPlanner',
    hoursAgo: 52,
    evidence: 'dca',
    title: '定投五年以后，该看什么',
    text: '定投解决的是怎么买，不解决怎么卖。投了五年以后，每期新增的钱只占总额的六十分之一，已经摊不动成本了。这时候该看的是股债比例，而不是继续盯着扣款日。',
    likedBy: ['sample-tao', 'sample-lao', 'planner'],
  },
  {
    id: 'fees',
    topic: 'index-funds',
    by: 'planner',
    hoursAgo: 30,
    pictures: 1,
    text: 'Two funds on the same index differ mainly in what they charge. A gap of 0.4% a year sounds like nothing, and over twenty years it is nearly 8% of your money.',
    likedBy: ['sample-tao', 'investor'],
    replies: [['investor', 'I moved mine last spring. Check the redemption fee first if you bought recently.']],
  },
  {
    id: 'tips',
    topic: 'index-funds',
    by: 'sample-tout',
    hoursAgo: 2,
    text: '内部消息，下周必涨的三只基金已经选好，名额有限，私信领取。',
    reports: [
      ['sample-tao', { reason: 'scam', note: '私信后让我转账。' }],
      ['sample-lao', { reason: 'spam', note: '' }],
    ],
  },
  {
    id: 'duration',
    topic: 'bonds-and-cash',
    by: 'sample-lao',
    hoursAgo: 70,
    text: '债基不是存款。久期 5 年的基金，利率上行 0.5 个百分点，净值大约要跌 2.5%。半年内要用的钱，我只放货币基金。',
    likedBy: ['secondPlanner', 'sample-mei'],
  },
  {
    id: 'latest-report',
    topic: null,
    by: 'sample-qing',
    hoursAgo: 12,
    isTagged: true,
    text: '想请教持有这只基金的朋友：你们看季报时，除了前十大持仓，还会留意什么？',
    likedBy: ['sample-mei'],
    replies: [['secondPlanner', '看规模有没有突然变大，再看基金经理写的话和实际持仓是否一致。']],
  },
];
