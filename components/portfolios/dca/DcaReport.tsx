import type { ReactElement } from 'react';
import { formatMoney, formatWhole } from '@/core/common/format';
import { dcaEvidence } from '@/core/community/evidence/evidence';
import { lastDateOf } from '@/core/market/growth';
import { stopsEarly } from '@/core/portfolios/dca/dca';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { DcaView } from '@/hooks/portfolios/useDca';
import { dcaErrorText } from '@/locales/text/errors';
import { PostEvidenceButton } from '@/components/community/evidence/PostEvidenceButton';
import { MethodsButton } from '@/components/frame/MethodsButton';
import { FundTitle } from '@/components/funds/FundTitle';
import { LineChart } from '@/components/charts/LineChart';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/figures/Facts';
import { moneyChange } from '@/components/ui/figures/figures';
import { Headline, HeadlineNote } from '@/components/ui/figures/Headline';
import { Notice } from '@/components/ui/Notice';
import { PillRow } from '@/components/ui/Pill';
import { Prompt } from '@/components/ui/Prompt';
import { Text } from '@/components/ui/Text';
import { afterFeesFact } from '../figures';
import { MissingFeesNotice } from '../TradingCostsCard';
import { DcaComparison } from './DcaComparison';
import { dcaFacts, dcaLines, dcaPlanText, irrFact, moneyMeasure, worstFact } from './dcaFacts';

export function DcaReport({ view }: { view: DcaView }): ReactElement {
  const { t } = useTranslation();
  const { market, history, result, today } = view;
  if (!market || !history || !result?.dca) {
    const body = result?.error ? dcaErrorText(t, result.error) : t('dca.badLink');
    return <Prompt picture="sliders" title={t('dca.cannotRun')} body={body} />;
  }
  const { dca, plan } = result;
  const { fund } = market;
  const { currency, buyRateE8 } = fund.terms;
  const [invested, finalValue, gain] = dcaFacts(t, dca, currency);
  const feesNote = t('dca.feesPaid', { fees: formatMoney(dca.afterFees.feesFen, currency) });
  const lines = dcaLines(t, dca);
  return (
    <>
      <FundTitle fund={fund} />
      <Headline {...finalValue}>
        <HeadlineNote
          label={t('dca.gainBy', { date: lastDateOf(dca.curves.value) })}
          {...moneyChange(dca.finalValueFen - dca.investedFen, currency)}
        />
        <Text kind="note" tone="supporting">
          {dcaPlanText(t, plan, view)}
        </Text>
      </Headline>
      {stopsEarly(plan, market, today) && <Notice tone="warning" text={t('dca.endsEarly', { date: history.to })} />}
      <MissingFeesNotice names={buyRateE8 === null ? [fund.name] : []} />
      <Card>
        <FactList
          facts={[
            invested,
            gain,
            { ...afterFeesFact(t, dca.afterFees.return), note: feesNote },
            irrFact(t, dca),
            worstFact(t, dca),
            { label: t('dca.buys'), text: formatWhole(dca.buyDays.length) },
          ]}
        />
      </Card>
      {lines.length > 0 && <LineChart title={t('dca.value')} measure={moneyMeasure(currency)} lines={lines} />}
      <PillRow>
        <PostEvidenceButton evidence={dcaEvidence(plan, fund.code, dca.plain ? view.index?.code : undefined)} />
      </PillRow>
      <DcaComparison dca={dca} currency={currency} />
      <MethodsButton
        topics={['dca', ...(dca.plain ? (['dcaByValuation'] as const) : []), 'worstReturn', 'irr', 'returns']}
      />
    </>
  );
}
