import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPercent, formatPercentChange, formatPoints, formatTwoDecimals, formatWhole } from '@/core/common/format';
import { RETURN_PERIODS, RISK_PERIODS, type Fund } from '@/core/funds/fund';
import { pairCorrelations } from '@/core/funds/comparison';
import { sharedHoldings } from '@/core/funds/stocks/stocks';
import type { FundComparison } from '@/hooks/funds/useFundComparison';
import { useIsSilent } from '@/hooks/funds/useIsSilent';
import { sizeText, yearsText } from '@/locales/text/figures';
import { MethodsButton } from '@/components/frame/MethodsButton';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/Facts';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { CompareTable, type CompareRow } from './CompareTable';
import { ComparisonChart } from './ComparisonChart';
import { letterAt } from './tones';

function figureRows(t: TFunction, funds: readonly Fund[]): CompareRow[] {
  const row = (
    label: string,
    valueOf: (fund: Fund) => number | null,
    format: CompareRow['format'],
    best?: CompareRow['best'],
  ): CompareRow => ({ label, values: funds.map(valueOf), format, best });
  const riskRows = (
    figure: 'maxDrawdown' | 'volatility' | 'sharpe',
    format: CompareRow['format'],
    best: CompareRow['best'],
  ): CompareRow[] =>
    RISK_PERIODS.map((period) =>
      row(`${t(`figure.${figure}`)} · ${t(`period.${period}`)}`, (fund) => fund[`${figure}${period}`], format, best),
    );
  return [
    row(t('score.title'), (fund) => fund.score, formatWhole, 'max'),
    ...RETURN_PERIODS.map((period) =>
      row(
        `${t('score.part.return')} · ${t(`period.${period}`)}`,
        (fund) => fund[`return${period}`],
        formatPercentChange,
        'max',
      ),
    ),
    ...riskRows('maxDrawdown', formatPercent, 'min'),
    ...riskRows('volatility', formatPercent, 'min'),
    ...riskRows('sharpe', formatTwoDecimals, 'max'),
    row(
      t('fund.size'),
      (fund) => fund.sizeBn,
      (sizeBn) => sizeText(t, sizeBn),
    ),
    row(
      t('screener.figure.tenureYears'),
      (fund) => fund.tenureYears,
      (years) => yearsText(t, years),
      'max',
    ),
  ];
}

export function FundComparisonTable({ funds, calendar }: FundComparison): ReactElement {
  const { t } = useTranslation();
  const curves = funds.map((fund) => fund.curve);
  const shared = sharedHoldings(funds.map((fund) => fund.topHoldings));
  const lettered = (dateOf: (fund: Fund) => string | null | undefined): string =>
    funds.flatMap((fund, place) => (dateOf(fund) ? `${letterAt(place)}\u00a0${dateOf(fund)}` : [])).join(' · ');
  const reportDates = lettered((fund) => fund.topHoldings.at(0)?.reportDate);
  const isSilent = useIsSilent();
  const silentDates = lettered(({ navDate }) => (isSilent(navDate) ? navDate : null));
  return (
    <>
      {silentDates !== '' && <Notice tone="warning" text={t('compare.silent', { dates: silentDates })} />}
      <ComparisonChart curves={curves} calendar={calendar}>
        {(days) => (
          <>
            <SectionTitle title={t('compare.correlation')} />
            <Card>
              <FactList
                facts={pairCorrelations(curves, days).map(({ pair, value }) => ({
                  label: pair.map(letterAt).join(' – '),
                  text: formatTwoDecimals(value),
                }))}
              />
              <Text kind="note" tone="faint">
                {t('compare.correlationNote')}
              </Text>
            </Card>
          </>
        )}
      </ComparisonChart>
      <SectionTitle title={t('compare.figures')} />
      {new Set(funds.map((fund) => fund.navDate)).size > 1 && (
        <Text kind="note" tone="faint">
          {t('compare.figuresEnd', { dates: lettered((fund) => fund.navDate) })}
        </Text>
      )}
      <CompareTable rows={figureRows(t, funds)} areUnranked={funds.map(({ navDate }) => isSilent(navDate))} />
      <SectionTitle title={t('compare.shared')} />
      {reportDates !== '' && (
        <Text kind="note" tone="faint">
          {t('compare.sharedNote', { dates: reportDates })}
        </Text>
      )}
      {shared.length === 0 ? (
        <Card>
          <Text tone="supporting">{t('compare.noneShared')}</Text>
        </Card>
      ) : (
        <CompareTable
          rows={shared.map(({ stockCode, stockName, weightsPct }) => ({
            label: `${stockName} · ${stockCode}`,
            values: weightsPct,
            format: formatPoints,
          }))}
        />
      )}
      <MethodsButton topics={['returns', 'periods', 'drawdown', 'volatility', 'sharpe', 'fundScore']} />
    </>
  );
}
