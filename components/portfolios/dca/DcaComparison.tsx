import type { ReactElement } from 'react';
import { isoDate } from '@/core/common/dates';
import type { Dca, DcaResult } from '@/core/portfolios/dca/dca';
import { Card } from '@/components/ui/Card';
import { EndFigure, FactStrip } from '@/components/ui/figures/Facts';
import { ItemLine } from '@/components/ui/ItemLine';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useTranslation } from '@/hooks/common/useTranslation';
import { afterFeesFact } from '../figures';
import { dcaFacts, worstFact } from './dcaFacts';

const ICONS = {
  valuation: { icon: 'thermometer', tone: 'paid' },
  amount: { icon: 'repeat', tone: 'accent' },
  lumpSum: { icon: 'download', tone: 'warning' },
} as const;

interface ResultCardProps {
  kind: keyof typeof ICONS;
  result: DcaResult;
  currency: string;
}

function ResultCard({ kind, result, currency }: ResultCardProps): ReactElement {
  const { t } = useTranslation();
  const [{ text: amount }, finalValue, gain] = dcaFacts(t, result, currency);
  const isLumpSum = kind === 'lumpSum';
  const detail = isLumpSum
    ? t('dca.lumpSumOn', { amount, date: isoDate(result.buyDays[0]) })
    : t('dca.investedIn', { amount, count: result.buyDays.length });
  return (
    <Card>
      <ItemLine tileIcon={ICONS[kind]} title={t(`dca.by.${kind}`)} detail={detail}>
        <EndFigure {...finalValue} {...(isLumpSum && { label: t('dca.lumpSumValue') })} />
      </ItemLine>
      <FactStrip kind="row" facts={[gain, afterFeesFact(t, result.afterFees.return), worstFact(t, result)]} />
    </Card>
  );
}

export function DcaComparison({ dca, currency }: { dca: Dca; currency: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t(dca.plain ? 'dca.threeWays' : 'dca.againstLumpSum')} />
      {dca.plain && (
        <>
          <ResultCard kind="valuation" result={dca} currency={currency} />
          <ResultCard kind="amount" result={dca.plain} currency={currency} />
        </>
      )}
      <ResultCard kind="lumpSum" result={dca.lumpSum} currency={currency} />
    </>
  );
}
