import type { ReactElement } from 'react';
import { formatPoints, formatTwoDecimals } from '@/core/common/format';
import type { Fund } from '@/core/funds/fund';
import { pairCorrelations } from '@/core/funds/comparison';
import { sharedHoldings } from '@/core/funds/stocks/stocks';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { FundComparison } from '@/hooks/funds/useFundComparison';
import { useIsSilent } from '@/hooks/funds/useIsSilent';
import { PostEvidenceButton } from '@/components/community/evidence/PostEvidenceButton';
import { MethodsButton } from '@/components/frame/MethodsButton';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/figures/Facts';
import { Notice } from '@/components/ui/Notice';
import { PillRow } from '@/components/ui/Pill';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { FinePrint, Text } from '@/components/ui/Text';
import { nameForRow } from '../shortNames';
import { CompareTable } from './CompareTable';
import { ComparisonChart } from './ComparisonChart';
import { feeRows, figureRows } from './fundRows';

/** Each fund that has such a date, by name. When all have the same one, just that date. */
function datesText(funds: readonly Fund[], dateOf: (fund: Fund) => string | null | undefined): string {
  if (new Set(funds.map(dateOf)).size === 1) return dateOf(funds[0]) ?? '';
  return funds.flatMap((fund) => (dateOf(fund) ? `${nameForRow(fund.name)}\u00a0${dateOf(fund)}` : [])).join(' · ');
}

function SharedHoldings({ funds }: { funds: readonly Fund[] }): ReactElement {
  const { t } = useTranslation();
  const reportDates = datesText(funds, (fund) => fund.topHoldings.at(0)?.reportDate);
  const rows = sharedHoldings(funds.map((fund) => fund.topHoldings)).map(({ stockCode, stockName, weightsPct }) => ({
    label: `${stockName} · ${stockCode}`,
    values: weightsPct,
    format: formatPoints,
  }));
  return (
    <>
      <SectionTitle title={t('compare.shared')} />
      {rows.length === 0 ? (
        <Card>
          <Text tone="supporting">{t('compare.noneShared')}</Text>
        </Card>
      ) : (
        <CompareTable compared={funds} rows={rows} />
      )}
      {reportDates !== '' && <FinePrint>{t('compare.sharedNote', { dates: reportDates })}</FinePrint>}
    </>
  );
}

export function FundComparisonTable({ funds, calendar, opensAt }: FundComparison & { opensAt?: string }): ReactElement {
  const { t } = useTranslation();
  const isSilent = useIsSilent();
  const curves = funds.map(({ growth }) => growth);
  const areSilent = funds.map(({ navDate }) => isSilent(navDate));
  const silentDates = datesText(funds, ({ navDate }) => (isSilent(navDate) ? navDate : null));
  return (
    <>
      {silentDates !== '' && <Notice tone="warning" text={t('compare.silent', { dates: silentDates })} />}
      <ComparisonChart compared={funds} calendar={calendar} opensAt={opensAt}>
        {(days, period) => (
          <>
            <PillRow>
              <PostEvidenceButton evidence={{ kind: 'funds', fundCodes: funds.map(({ code }) => code), period }} />
            </PillRow>
            <SectionTitle title={t('compare.figures')} />
            <CompareTable compared={funds} rows={figureRows(t, funds)} areUnranked={areSilent} />
            {new Set(funds.map((fund) => fund.navDate)).size > 1 && (
              <FinePrint>{t('compare.figuresEnd', { dates: datesText(funds, (fund) => fund.navDate) })}</FinePrint>
            )}
            <SectionTitle title={t('compare.fees')} />
            <CompareTable compared={funds} rows={feeRows(t, funds)} areUnranked={areSilent} />
            <FinePrint>{t('compare.feesNote')}</FinePrint>
            <SectionTitle title={t('compare.correlation')} />
            <Card>
              <FactList
                facts={pairCorrelations(curves, days).map(({ pair, value }) => ({
                  label: pair.map((place) => funds[place].code).join(' – '),
                  note: pair.map((place) => nameForRow(funds[place].name)).join(' – '),
                  text: formatTwoDecimals(value),
                }))}
              />
              <FinePrint>{t('compare.correlationNote')}</FinePrint>
            </Card>
          </>
        )}
      </ComparisonChart>
      <SharedHoldings funds={funds} />
      <MethodsButton topics={['returns', 'periods', 'drawdown', 'volatility', 'sharpe', 'fundScore']} />
    </>
  );
}
