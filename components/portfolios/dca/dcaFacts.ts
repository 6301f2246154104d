import type { TFunction } from 'i18next';
import { formatMoney } from '@/core/common/format';
import { YUAN } from '@/core/common/money';
import { MIN_IRR_DAYS } from '@/core/ledger/reports/realReturn';
import type { DcaPlan, DcaResult } from '@/core/portfolios/dca/dca';
import type { DcaView } from '@/hooks/portfolios/useDca';
import type { ChartLine } from '@/components/charts/plot';
import type { ChartUnitName } from '@/components/charts/units';
import { percentChange, type Fact } from '@/components/ui/figures/figures';

export function dcaFacts(
  t: TFunction,
  dca: DcaResult,
  currency?: string,
): [invested: Fact, finalValue: Fact, gain: Fact] {
  return [
    { label: t('dca.invested'), text: formatMoney(dca.investedFen, currency) },
    { label: t('dca.finalValue'), text: formatMoney(dca.finalValueFen, currency) },
    { label: t('dca.return'), ...percentChange(dca.return) },
  ];
}

export function worstFact(t: TFunction, { worstReturn }: DcaResult): Fact {
  return { label: t('dca.worst'), ...percentChange(worstReturn) };
}

export function irrFact(t: TFunction, { irr, buyDays, curves }: DcaResult): Fact {
  const label = t('dca.irr');
  const { days } = curves.value;
  if (days[days.length - 1] - buyDays[0] < MIN_IRR_DAYS) return { label, text: t('dca.tooShort'), tone: 'supporting' };
  return { label, ...(irr === null ? { text: t('figure.notApplicable') } : percentChange(irr)) };
}

export function moneyMeasure(currency: string): ChartUnitName {
  return currency === YUAN ? 'fen' : 'foreignFen';
}

/** None for a plan of one day. */
export function dcaLines(t: TFunction, { curves }: DcaResult): ChartLine[] {
  if (curves.value.days.length < 2) return [];
  return [
    { label: t('dca.value'), curve: curves.value, tone: 'accent' },
    { label: t('fees.after'), curve: curves.valueAfterFees, tone: 'information' },
    { label: t('dca.invested'), curve: curves.invested, tone: 'warning' },
  ];
}

export function dcaPlanText(t: TFunction, { every, amountFen, from, to }: DcaPlan, { market, index }: DcaView): string {
  const plan = t(`dca.plan.${every}`, { amount: formatMoney(amountFen, market?.fund.terms.currency), from, to });
  return index ? t('dca.planByValuation', { plan, index: index.name }) : plan;
}
