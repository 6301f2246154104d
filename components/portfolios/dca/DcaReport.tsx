import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isoDate } from '@/core/common/dates';
import type { Dca, DcaPlan } from '@/core/portfolios/dca/dca';
import { formatWhole, formatMoney } from '@/core/common/format';
import { lastDateOf } from '@/core/market/growth';
import type { DcaView } from '@/hooks/portfolios/useDca';
import { dcaErrorText } from '@/locales/text/errors';
import type { ChartLine } from '@/components/charts/plot';
import { MethodsButton } from '@/components/frame/MethodsButton';
import { FundTitle } from '@/components/funds/FundTitle';
import { LineChart } from '@/components/onDemand';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/Facts';
import { percentChange, moneyChange, type Fact } from '@/components/ui/figures';
import { Headline, HeadlineNote } from '@/components/ui/Headline';
import { Notice } from '@/components/ui/Notice';
import { Prompt } from '@/components/ui/Prompt';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';

export function dcaFacts(t: TFunction, dca: Dca): [invested: Fact, finalValue: Fact, gain: Fact] {
  return [
    { label: t('dca.invested'), text: formatMoney(dca.investedFen) },
    { label: t('dca.finalValue'), text: formatMoney(dca.finalValueFen) },
    { label: t('dca.return'), ...percentChange(dca.return) },
  ];
}

export function irrFact(t: TFunction, { irr }: Dca): Fact {
  return { label: t('dca.irr'), ...(irr === null ? { text: t('figure.notApplicable') } : percentChange(irr)) };
}

/** None for a plan of one day. */
export function dcaLines(t: TFunction, { curves }: Dca): ChartLine[] {
  if (curves.value.days.length < 2) return [];
  return [
    { label: t('dca.value'), curve: curves.value, tone: 'accent' },
    { label: t('dca.invested'), curve: curves.invested, tone: 'warning' },
  ];
}

export function dcaPlanText(t: TFunction, { every, amountFen, from, to }: DcaPlan): string {
  return t(`dca.plan.${every}`, { amount: formatMoney(amountFen), from, to });
}

export function DcaReport({ view: { fund, history, result } }: { view: DcaView }): ReactElement {
  const { t } = useTranslation();
  if (!fund || !history || !result?.dca) {
    return (
      <Prompt
        picture="sliders"
        title={t('dca.cannotRun')}
        body={result?.error ? dcaErrorText(t, result.error) : t('dca.badLink')}
      />
    );
  }
  const { dca, plan } = result;
  const { lumpSum, curves, buyDays } = dca;
  const [invested, finalValue, gain] = dcaFacts(t, dca);
  const lines = dcaLines(t, dca);
  return (
    <>
      <FundTitle fund={fund} />
      <Headline {...finalValue}>
        <HeadlineNote
          label={t('dca.gainBy', { date: lastDateOf(curves.value) })}
          {...moneyChange(dca.finalValueFen - dca.investedFen)}
        />
        <Text kind="note" tone="supporting">
          {dcaPlanText(t, plan)}
        </Text>
      </Headline>
      {plan.to > history.to && <Notice tone="warning" text={t('dca.endsEarly', { date: history.to })} />}
      <Card>
        <FactList
          facts={[invested, gain, irrFact(t, dca), { label: t('dca.buys'), text: formatWhole(buyDays.length) }]}
        />
      </Card>
      {lines.length > 0 && <LineChart title={t('dca.value')} measure="fen" lines={lines} />}
      <SectionTitle title={t('dca.lumpSum.title')} />
      <Card>
        <Text tone="supporting">{t('dca.lumpSum.body', { amount: invested.text, date: isoDate(buyDays[0]) })}</Text>
        <FactList
          facts={[
            { label: t('dca.lumpSum.value'), text: formatMoney(lumpSum.finalValueFen) },
            { label: t('dca.lumpSum.return'), ...percentChange(lumpSum.return) },
            { label: t('dca.lumpSum.lead'), ...moneyChange(dca.finalValueFen - lumpSum.finalValueFen) },
          ]}
        />
      </Card>
      <MethodsButton topics={['dca', 'irr', 'returns']} />
    </>
  );
}
