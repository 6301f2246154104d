import type { dca as english } from '../en/dca';

export const dca: typeof english = {
  dca: {
    short: '定投',
    resultTitle: '定投结果',
    amount: '每期金额（元）',
    frequency: '定投频率',
    every: { weekly: '每周', biweekly: '每两周', monthly: '每月' },
    bound: { from: '该基金最早的净值日是 {{date}}。', to: '最新的净值日是 {{date}}。' },
    calculate: '开始计算',
    startThen: '从这一天开始',
    plan: {
      weekly: '每周 {{amount}}，{{from}} 至 {{to}}',
      biweekly: '每两周 {{amount}}，{{from}} 至 {{to}}',
      monthly: '每月 {{amount}}，{{from}} 至 {{to}}',
    },
    invested: '累计投入',
    finalValue: '期末市值',
    value: '市值',
    return: '收益率',
    irr: '年化收益（IRR）',
    buys: '定投期数',
    gainBy: '截至 {{date}}',
    endsEarly: '该基金在 {{date}} 之后没有净值，定投在该日停止并估值。把结束日期设在该日或之前即可得到完整的结果。',
    cannotRun: '无法计算这个定投计划',
    badLink: '基金、金额或日期无法识别，请返回重新填写。',
    lumpSum: {
      title: '对比一次性买入',
      body: '假如在 {{date}} 一次性投入 {{amount}}：',
      value: '一次性买入市值',
      return: '一次性买入收益率',
      lead: '定投与之相差',
    },
  },
  dcaError: {
    noHistory: '这只基金还没有净值记录，请换一只。',
    endNotAfterStart: '结束日期必须晚于开始日期。',
    noBuys: '这段时间内没有可以买入的交易日，请把结束日期往后调。',
    alwaysDear: '每期扣款前，指数的市盈率百分位都在 80% 及以上，因此一期也没有买入。请换一段时间试试。',
    startsBeforeHistory: '该基金的净值始于 {{date}}，开始日期不能早于这一天。',
    startsAfterHistory: '该基金最新的净值日是 {{date}}，开始日期须早于这一天。',
  },
};
