import type { watchlist as english } from '@/locales/en/funds/watchlist';

export const watchlist: typeof english = {
  watchlist: {
    title: '自选基金',
    watch: '加自选',
    watching: '已自选',
    seeAll: '全部（{{count}}）',
    nav: '净值 {{nav}}',
    column: { dayReturn: '日涨跌幅', return1y: '近1年', returnSinceWatched: '自选以来' },
    add: '添加自选',
    added: '已将{{name}}加入自选',
    options: '分组或删除{{name}}',
    remove: '删除自选',
    groups: '自选分组',
    all: '全部',
    group: '分组',
    noGroup: '不分组',
    groupHint: '输入新名称即可新建分组，留空则不分组。',
    editGroup: '重命名或解散分组',
    full: '最多可添加 100 只自选基金。',
    empty: {
      title: '还没有自选基金',
      body: '加入自选后，可在这里和首页跟踪它的涨跌，登录后各设备同步。',
      action: '搜索基金',
    },
  },
};
