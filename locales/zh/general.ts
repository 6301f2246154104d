import type { general as english } from '../en/general';

export const general: typeof english = {
  common: {
    appName: '年轮',
    add: '添加',
    back: '返回',
    cancel: '取消',
    close: '关闭',
    delete: '删除',
    done: '完成',
    tryAgain: '重试',
  },
  tabs: { home: '首页', funds: '基金', tools: '工具', circles: '圈子', me: '我的' },
  frame: {
    asOf: '截至 {{time}}',
    delayed: '数据延迟',
    offline: '离线',
    loading: '加载中',
    disclaimer: '内容仅供参考，不构成投资建议。过往业绩不代表未来表现。',
    howCalculated: '计算方法',
    noConnection: { title: '当前处于离线状态', body: '本机还没有保存这部分数据，联网后会自动加载。' },
    noAnswer: { title: '加载失败', body: '服务器没有响应，请检查网络后重试。' },
  },
  home: { greeting: '你好，{{name}}', subtitle: '看懂基金，记下每一年' },
  tools: {
    ledger: { title: '账本', body: '持仓、成本与盈亏' },
    trade: { title: '记一笔', body: '买入、卖出或分红' },
    backtest: { title: '组合回测', body: '看看组合的历史表现' },
    drafts: { title: '组合草稿', body: '你保存的基金组合' },
  },
  circles: { empty: { title: '还没有圈子', body: '圈子是投资者和理财师讨论基金与话题的地方，目前还没有开设。' } },
  deadEnd: {
    goHome: '回到首页',
    notFound: { title: '页面不存在', body: '链接可能已失效或输入有误。' },
    crashed: { title: '出了点问题', body: '这个页面无法显示，已保存的交易不受影响。' },
    unconfigured: { title: '此版本尚未配置', body: '构建时缺少以下 Firebase 配置：{{detail}}。' },
  },
};
