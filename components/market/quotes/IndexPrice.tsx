import { useMemo, useState, type ReactElement } from 'react';
import { shanghaiDateTime } from '@/core/common/dates';
import { formatTwoDecimals } from '@/core/common/format';
import { E2 } from '@/core/common/money';
import { lastMonthsOf } from '@/core/funds/charts';
import { PERIOD_MONTHS, type Period } from '@/core/funds/fund';
import { lastDateOf, lastValueOf, type Curve } from '@/core/market/growth';
import { isAfterLastClose, type Quote } from '@/core/market/quote';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useQuote } from '@/hooks/market/useQuotes';
import { PeriodChoice } from '@/components/charts/PeriodChoice';
import type { ChartLine } from '@/components/charts/plot';
import { NoDataYet } from '@/components/frame/NoDataYet';
import { LineChart } from '@/components/charts/LineChart';
import { percentChange, type Fact } from '@/components/ui/figures/figures';
import { Headline, HeadlineNote } from '@/components/ui/figures/Headline';
import { Notice } from '@/components/ui/Notice';
import { SubjectTitle } from '@/components/ui/SubjectTitle';

function QuoteHeadline({ quote, lastClose }: { quote: Quote; lastClose?: Fact }): ReactElement {
  const { t } = useTranslation();
  return (
    <Headline label={`${t('quotes.latest')} · ${shanghaiDateTime(quote.atMs)}`} text={formatTwoDecimals(quote.price)}>
      <HeadlineNote label={t('quotes.dayChange')} {...percentChange(quote.changePct / E2)} />
      {lastClose && <HeadlineNote {...lastClose} />}
    </Headline>
  );
}

/** An index's latest price, which is its quote until the day's close arrives, over the history of its closes. */
export function IndexPrice({ code, closes }: { code: string; closes: Curve }): ReactElement {
  const { t } = useTranslation();
  const quote = useQuote(code);
  const label = t('quotes.close');
  const [period, setPeriod] = useState<Period>('1y');
  const lines = useMemo(
    (): ChartLine[] => [{ label, curve: lastMonthsOf(closes, PERIOD_MONTHS[period]), tone: 'accent' }],
    [label, closes, period],
  );
  const lastClose = { label: `${label} · ${lastDateOf(closes)}`, text: formatTwoDecimals(lastValueOf(closes)) };
  const dayCount = closes.days.length;
  const dayChange = dayCount > 1 ? lastValueOf(closes) / closes.values[dayCount - 2] - 1 : null;
  return (
    <>
      {quote && isAfterLastClose(quote, closes) ? (
        <QuoteHeadline quote={quote} lastClose={lastClose} />
      ) : (
        <Headline {...lastClose}>
          <HeadlineNote label={t('quotes.dayChange')} {...percentChange(dayChange)} />
        </Headline>
      )}
      <LineChart key={period} title={label} measure="number" lines={lines} />
      <PeriodChoice reach="years" value={period} onChange={setPeriod} />
    </>
  );
}

/** For an index that has no history in the feed. It may still be quoted. */
export function IndexWithoutHistory({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const quote = useQuote(code);
  if (!quote) return <NoDataYet />;
  return (
    <>
      <SubjectTitle title={quote.name} detail={code} />
      <QuoteHeadline quote={quote} />
      <Notice tone="information" text={t('valuation.noHistory')} />
    </>
  );
}
