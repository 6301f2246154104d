import type { TFunction } from 'i18next';
import { formatPercent, formatPoints, formatTwoDecimals, formatWhole } from '@/core/common/format';
import type { Catalogue } from '@/core/funds/catalogue/catalogue';
import type { RiskPeriod } from '@/core/funds/fund';
import {
  columnOf,
  LIMITS,
  type Condition,
  conditionsOf,
  type FundFilter,
  type ScreenFigure,
} from '@/core/funds/catalogue/screener';
import { sizeText, yearsText } from '@/locales/text/figures';
import { percentChange, type Fact, type Figure } from '@/components/ui/figures/figures';

const SHOWN: Record<ScreenFigure, (value: number | null, t: TFunction) => Figure> = {
  score: (value) => ({ text: formatWhole(value) }),
  return6m: percentChange,
  returnYtd: percentChange,
  return1y: percentChange,
  return3y: percentChange,
  return5y: percentChange,
  maxDrawdown: (value) => ({ text: formatPercent(value) }),
  sharpe: (value) => ({ text: formatTwoDecimals(value) }),
  sizeBn: (value, t) => ({ text: sizeText(t, value) }),
  yearlyFeePct: (value) => ({ text: formatPoints(value) }),
  buyFeePct: (value) => ({ text: formatPoints(value) }),
  yearsOnFund: (value, t) => ({ text: yearsText(t, value) }),
  tenureYears: (value, t) => ({ text: yearsText(t, value) }),
};

/** Drawdown and Sharpe say which period they are of. */
export function figureLabel(t: TFunction, figure: ScreenFigure, riskPeriod: RiskPeriod): string {
  return t(`screener.figure.${figure}`, { period: t(`shortPeriod.${riskPeriod}`) });
}

export function screenFact(
  t: TFunction,
  catalogue: Catalogue,
  row: number,
  figure: ScreenFigure,
  riskPeriod: RiskPeriod,
): Fact {
  const value = catalogue[columnOf(figure, riskPeriod)][row];
  return { label: figureLabel(t, figure, riskPeriod), ...SHOWN[figure](value, t) };
}

export function conditionText(t: TFunction, filter: FundFilter, condition: Condition): string {
  if (condition === 'category') return filter.category ?? '';
  if (condition === 'type') return t(`fundType.${filter.type}`);
  const { figure, side } = LIMITS[condition];
  return `${figureLabel(t, figure, filter.riskPeriod)} ${side === 'min' ? '≥' : '≤'} ${SHOWN[figure](filter.limits[condition] ?? null, t).text}`;
}

export function filterText(t: TFunction, filter: FundFilter): string {
  const conditions = conditionsOf(filter).map((condition) => conditionText(t, filter, condition));
  return conditions.join(' · ');
}
