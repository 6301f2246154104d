import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { formatPercent, formatPoints } from '@/core/common/format';
import { INDEX_FUND_FIGURES, type IndexFamily, type IndexFundFigure } from '@/core/funds/indexFunds';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useIndexFunds, useIndexValuation } from '@/hooks/funds/useIndexFunds';
import { sizeText } from '@/locales/text/figures';
import { DataFrame } from '../frame/DataFrame';
import { MethodsButton } from '../frame/MethodsButton';
import { percentChange, type Figure } from '../ui/figures/figures';
import { Choice } from '../ui/forms/Choice';
import { Prompt } from '../ui/Prompt';
import { LIST_SKELETON } from '../ui/Skeleton';
import { SubjectTitle } from '../ui/SubjectTitle';
import { BrowseFundsButton } from './BrowseFundsButton';
import { FundRow } from './FundRow';

const SHOWN: Record<IndexFundFigure, (value: number | null, t: TFunction) => Figure> = {
  yearlyFeePct: (value) => ({ text: formatPoints(value) }),
  sizeBn: (value, t) => ({ text: sizeText(t, value) }),
  trackingError1y: (value) => ({ text: formatPercent(value) }),
  excessReturn1y: percentChange,
};

/** The funds that track an index, with the best first by a figure that the user picks. */
export function IndexFunds({ indexCode }: { indexCode: string }): ReactElement {
  const { t } = useTranslation();
  const [sortedBy, setSortedBy] = useState<IndexFundFigure>('yearlyFeePct');
  const name = useIndexValuation(indexCode)?.name ?? indexCode;

  function render(fund: IndexFamily): ReactElement {
    const [figure, ...more] = [...new Set([sortedBy, ...INDEX_FUND_FIGURES])].map((each) => ({
      label: t(`indexFunds.figure.${each}`),
      ...SHOWN[each](fund[each], t),
    }));
    return <FundRow fund={fund} figure={figure} more={more} />;
  }

  return (
    <DataFrame
      source={useIndexFunds(indexCode, sortedBy)}
      skeleton={LIST_SKELETON}
      absent={
        <Prompt picture="bar-chart-2" title={t('indexFunds.none.title')} body={t('indexFunds.none.body', { name })}>
          <BrowseFundsButton />
        </Prompt>
      }
      rows={{ of: (funds) => funds, keyOf: ({ code }) => code, render }}
      after={() => <MethodsButton topics={['tracking', 'benchmark']} />}
    >
      {(funds) => (
        <>
          <SubjectTitle title={name} detail={`${indexCode} · ${t('funds.count', { count: funds.length })}`} />
          <Choice
            look="chips"
            label={t('screener.sortBy')}
            options={INDEX_FUND_FIGURES}
            labelOf={(figure) => t(`indexFunds.order.${figure}`)}
            value={sortedBy}
            onChange={setSortedBy}
          />
        </>
      )}
    </DataFrame>
  );
}
