import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { isoDate } from '@/core/common/dates';
import { formatMoney } from '@/core/common/format';
import { MIN_IRR_DAYS, type InvestmentResult, type RealReturn } from '@/core/ledger/reports/realReturn';
import { lastValueOf } from '@/core/market/growth';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { LedgerView } from '@/hooks/ledger/useLedger';
import { ReturnChart } from '@/components/charts/ReturnChart';
import { MethodsButton } from '@/components/frame/MethodsButton';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/figures/Facts';
import { percentChange, moneyChange, type Figure } from '@/components/ui/figures/figures';
import { Headline, HeadlineNote } from '@/components/ui/figures/Headline';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';

function irrFigure(t: TFunction, { irr }: InvestmentResult): Figure {
  return irr === null ? { text: t('figure.notApplicable') } : percentChange(irr);
}

function TimeWeightedChart({ real: { timeWeighted, against } }: { real: RealReturn }): ReactElement | null {
  const { t } = useTranslation();
  return timeWeighted.days.length < 2 ? null : (
    <>
      <SectionTitle title={t('realReturn.curve')} />
      <ReturnChart label={t('realReturn.mine')} curve={timeWeighted} benchmark={against?.benchmark ?? null} />
    </>
  );
}

function BenchmarkCard({ real: { mine, against } }: { real: RealReturn }): ReactElement {
  const { t } = useTranslation();
  if (!against) return <Text tone="supporting">{t('realReturn.noBenchmark')}</Text>;
  const { benchmark, outcome } = against;
  return (
    <Card>
      <Text tone="supporting">{t('realReturn.sameFlows', { name: benchmark.name })}</Text>
      <FactList
        facts={[
          {
            label: t('realReturn.wouldBeWorth'),
            text: formatMoney(outcome.valueFen),
            note: outcome.valueFen < 0 ? t('realReturn.overdrawn') : undefined,
          },
          { label: t('realReturn.wouldGain'), ...moneyChange(outcome.gainFen) },
          { label: t('realReturn.itsIrr'), ...irrFigure(t, outcome) },
          { label: t('realReturn.lead'), ...moneyChange(mine.gainFen - outcome.gainFen) },
        ]}
      />
    </Card>
  );
}

export function RealReturnReport({ real, ledger }: { real: RealReturn; ledger: LedgerView }): ReactElement {
  const { t } = useTranslation();
  const { mine, timeWeighted } = real;
  const hasOpening = ledger.trades.some((trade) => trade.isOpening);
  return (
    <>
      <Headline label={t('realReturn.irr')} {...irrFigure(t, mine)}>
        <HeadlineNote label={t('realReturn.since', { date: isoDate(real.from) })} {...moneyChange(mine.gainFen)} />
        {timeWeighted.days.length > 0 && (
          <HeadlineNote label={t('realReturn.timeWeighted')} {...percentChange(lastValueOf(timeWeighted) - 1)} />
        )}
        {real.to - real.from < MIN_IRR_DAYS && (
          <Text kind="note" tone="information">
            {t('realReturn.tooSoon')}
          </Text>
        )}
      </Headline>
      <Card>
        <FactList
          facts={[
            {
              label: t('realReturn.paid'),
              text: formatMoney(real.paidFen),
              note: hasOpening ? t('realReturn.withOpening') : undefined,
            },
            { label: t('realReturn.received'), text: formatMoney(real.receivedFen) },
            { label: t('ledger.marketValue'), text: formatMoney(mine.valueFen) },
          ]}
        />
      </Card>
      <TimeWeightedChart real={real} />
      <SectionTitle title={t('realReturn.against')} />
      <BenchmarkCard real={real} />
      <MethodsButton topics={['myIrr', 'timeWeighted', 'sameFlows']} />
    </>
  );
}
