import type { TFunction } from 'i18next';
import {
  formatPercent,
  formatPercentChange,
  formatRate,
  formatTwoDecimals,
  formatWhole,
  formatYield,
  MISSING,
} from '@/core/common/format';
import { discountedRateE8, sellRateE8 } from '@/core/funds/fees';
import { RETURN_FIELDS, RETURN_PERIODS, RISK_PERIODS, type Fund } from '@/core/funds/fund';
import { rateE8Of, termsOf } from '@/core/funds/terms';
import { sizeText, yearsText } from '@/locales/text/figures';
import type { CompareRow } from './CompareTable';

interface FundFigure extends Omit<CompareRow, 'values'> {
  valueOf: (fund: Fund) => number | null;
}

const RISK_FIGURES = [
  { figure: 'maxDrawdown', format: formatPercent, best: 'min' },
  { figure: 'volatility', format: formatPercent, best: 'min' },
  { figure: 'sharpe', format: formatTwoDecimals, best: 'max' },
] as const;

const SELLING_AFTER_DAYS = [7, 30, 365];

function rowsOf(figures: readonly FundFigure[], funds: readonly Fund[]): CompareRow[] {
  return figures.map(({ valueOf, ...row }) => ({ ...row, values: funds.map(valueOf) }));
}

/** Past the score, a figure that none of the funds has is left out, as drawdown is between two money funds. */
export function figureRows(t: TFunction, funds: readonly Fund[]): CompareRow[] {
  const figures: FundFigure[] = [
    { label: t('score.title'), valueOf: (fund) => fund.score, format: formatWhole, best: 'max' },
    { label: t('fund.sevenDayYield'), valueOf: (fund) => fund.sevenDayYield, format: formatYield, best: 'max' },
    ...RETURN_PERIODS.map((period): FundFigure => ({
      label: t('fund.returnOver', { period: t(`period.${period}`) }),
      valueOf: (fund) => fund[RETURN_FIELDS[period]],
      format: formatPercentChange,
      best: 'max',
    })),
    ...RISK_FIGURES.flatMap(({ figure, format, best }) =>
      RISK_PERIODS.map((period): FundFigure => ({
        label: `${t(`figure.${figure}`)} · ${t(`period.${period}`)}`,
        valueOf: (fund) => fund[`${figure}${period}`],
        format,
        best,
      })),
    ),
    { label: t('fund.size'), valueOf: (fund) => fund.sizeBn, format: (sizeBn) => sizeText(t, sizeBn) },
    ...(['yearsOnFund', 'tenureYears'] as const).map((figure): FundFigure => ({
      label: t(`screener.figure.${figure}`),
      valueOf: (fund) => fund[figure],
      format: (years) => yearsText(t, years),
      best: 'max',
    })),
  ];
  return rowsOf(figures, funds).filter(({ values }, place) => place === 0 || values.some((value) => value !== null));
}

export function feeRows(t: TFunction, funds: readonly Fund[]): CompareRow[] {
  const rate = (label: string, valueOf: FundFigure['valueOf']): FundFigure => ({
    label,
    valueOf,
    format: formatRate,
    best: 'min',
  });
  const fees = [
    rate(t('costs.buying'), ({ buyFeePct }) => buyFeePct && discountedRateE8(rateE8Of(buyFeePct))),
    ...SELLING_AFTER_DAYS.map((days) =>
      rate(t('costs.sellingAfter', { held: t('costs.days', { count: days }) }), (fund) => {
        const { sellSchedule } = termsOf(fund);
        return sellSchedule && sellRateE8(sellSchedule, days);
      }),
    ),
    rate(t('costs.yearly'), ({ yearlyFeePct }) => yearlyFeePct && rateE8Of(yearlyFeePct)),
  ];
  const lock: FundFigure = {
    label: t('costs.lock'),
    valueOf: (fund) => termsOf(fund).lockDays,
    format: (days) => (days ? t('costs.days', { count: days }) : MISSING),
  };
  return rowsOf(funds.some(lock.valueOf) ? [...fees, lock] : fees, funds);
}
