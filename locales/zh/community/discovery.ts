import type { discovery as english } from '@/locales/en/community/discovery';

export const discovery: typeof english = {
  circlesHome: {
    write: '发帖子',
    feed: '帖子范围',
    shortcut: { circles: '全部圈子', planners: '理财师', live: '直播', courses: '课程' },
    empty: '这里还没有内容',
    hot: { name: '热门', advice: '进入上方任意圈子，来发第一帖吧。' },
    featured: { name: '精选', advice: '管理员会把值得一读的帖子放在这里，不妨先看看热门。' },
    following: { name: '关注', advice: '关注感兴趣的人，他们的帖子、新组合和调仓都会出现在这里。' },
    event: { published: '发布了新组合', rebalanced: '调仓了', closed: '终止了组合' },
  },
  communitySearch: {
    title: '搜索',
    more: '查看更多',
    scope: { all: '综合', people: '用户', circles: '圈子', portfolios: '组合', courses: '课程', posts: '帖子' },
  },
  planners: {
    title: '认证理财师',
    browse: '发现理财师',
    followers_one: '{{count}} 位粉丝',
    followers_other: '{{count}} 位粉丝',
    checkedOn: '管理员于 {{date}} 核验',
    noCredential: '这位理财师的资质尚未登记。',
    noRecord: '暂无公开组合。',
  },
  discussion: {
    title: '热门讨论',
    all: '全部帖子',
    none: {
      fund: '还没有人讨论这只基金，进入圈子提第一个问题吧。',
      manager: '还没有人讨论这位基金经理，关联了该经理的帖子会显示在这里。',
    },
    failed: '帖子加载失败，请检查网络后刷新。',
    heldBy: '持有该基金的公开组合',
    weight: '目标比例 {{weight}}',
    morePortfolios: '更多组合',
  },
  evidence: {
    post: '发到圈子',
    remove: '移除卡片',
    kind: { backtest: '模拟回测', dca: '模拟定投', funds: '真实历史业绩', portfolio: '跟踪组合业绩' },
    figure: { return: '收益率', afterFees: '费后收益', maxDrawdown: '最大回撤', worstReturn: '最大浮亏' },
    dates: '{{from}} 至 {{to}}',
    byValuation: '按 {{index}} 估值定投',
    notStarted: '发帖时组合尚未开始计算业绩',
    source: '由年轮计算，作者无法修改',
    pending: '年轮正在计算这张卡片的数据。',
    noResult: '按这张卡片的条件无法算出结果。',
    since: {
      title: '发帖以来',
      dates: '{{from}} 至 {{to}}，自发帖后首个交易日的净值起算',
      waiting: '自发帖后首个交易日的净值起算，目前还没有该日的数据。',
    },
  },
};
