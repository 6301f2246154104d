import type { portfolioMethods as english } from '../en/portfolioMethods';

export const portfolioMethods: typeof english = {
  liveRecord: {
    title: '实盘业绩',
    body: '由服务器根据调仓记录和基金净值计算，分红再投资，不计申购赎回费。每条记录按其日期（北京时间）之后第一个交易日的净值生效，当天的涨跌仍归原持仓。同一天生效的多条记录，以最后一条为准。基准为指数价格，不含分红。',
  },
  lateNavs: {
    title: '净值延迟',
    body: '记录要等到所涉基金都有净值的交易日才生效，曲线画到全部持仓基金都已公布净值的那一天。连续 10 个交易日没有净值的基金不再等待，按其最后的净值计算；期间加仓的部分，从它的下一个净值起才计收益。',
  },
  drift: {
    title: '目标权重与当前权重',
    body: '目标权重由最近一条记录设定，之后随基金涨跌而漂移。记录中的调整前、调整后均为目标权重。',
  },
  sinceFollowed: {
    title: '关注以来收益',
    body: '从你关注之后第一个交易日的净值起算的组合收益。',
  },
};
