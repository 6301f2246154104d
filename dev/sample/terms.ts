import type { FundType } from '@/core/funds/fund';
import type { SampleFund } from './fund';
import { randomFor } from './random';
import type { Row } from './table';

const ACTIVE = { buyFeePct: 1.5, sellFeePct: '0:1.5;7:0.75;30:0.5;365:0.25;730:0', yearlyFeePct: 1.4 };

const CLASS_A_FEES: Record<FundType, typeof ACTIVE> = {
  equity: ACTIVE,
  hybrid: { ...ACTIVE, sellFeePct: '0:1.5;7:0.75;30:0.5;180:0' },
  qdii: { ...ACTIVE, yearlyFeePct: 1.8 },
  index: { buyFeePct: 1.2, sellFeePct: '0:1.5;7:0.5;365:0.25;730:0', yearlyFeePct: 0.6 },
  bond: { buyFeePct: 0.8, sellFeePct: '0:1.5;7:0.1;30:0', yearlyFeePct: 0.4 },
  money: { buyFeePct: 0, sellFeePct: '0:0', yearlyFeePct: 0.25 },
};

/** The usual terms of a fund of this type and share class. Only younger funds have locks, limits or dollar classes. */
export function sampleTerms({ code, family, type, firstDayIndex, yearlyFee }: SampleFund): Row {
  const random = randomFor(`terms ${family}`);
  const isYoungAnd = (odds: number): boolean => random.chance(odds) && firstDayIndex > 0;
  const classA = CLASS_A_FEES[type];
  const isClassC = code !== family && type !== 'money';
  return {
    buyFeePct: isClassC ? 0 : classA.buyFeePct,
    sellFeePct: isClassC ? '0:1.5;7:0.5;30:0' : classA.sellFeePct,
    yearlyFeePct: (classA.yearlyFeePct + yearlyFee * 100).toFixed(2),
    lockDays: isYoungAnd(0.25) && type === 'hybrid' ? 365 : '',
    buyStatus: isYoungAnd(0.1) ? 'closed' : isYoungAnd(0.2) ? 'limited' : 'open',
    currency: isYoungAnd(0.2) && type === 'qdii' ? 'USD' : '',
  };
}
