import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { isoDate } from '@/core/common/dates';
import { formatMoney, formatUnits } from '@/core/common/format';
import { dividendStatus } from '@/core/ledger/accounting/dividends';
import type { Position } from '@/core/ledger/accounting/position';
import { isDividend, type Posting } from '@/core/ledger/accounting/posting';
import { expectedUnitsE2 } from '@/core/ledger/model/trade';
import { lotStatus } from '@/core/ledger/reports/saleQuote';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { LegForm } from '@/hooks/ledger/useTradeForm';
import { SaleNotices } from '../holding/SaleNotices';

function dividendNotice(t: TFunction, posting: Posting, { postings, market: { fund } }: Position): ReactElement | null {
  const wasHeld = postings.slice(0, postings.indexOf(posting)).some(({ unitsE2 }) => unitsE2 > 0);
  if (!wasHeld) return <Notice tone="warning" text={t('dividend.neverHeld')} />;
  const [status, { payout }] = [dividendStatus(posting, fund), posting];
  if (!payout) return status === 'notInFeed' ? <Notice tone="warning" text={t('dividend.notInFeedAbout')} /> : null;
  const calculated = { date: isoDate(payout.exDay), amount: formatMoney(payout.earnedFen, fund.terms.currency) };
  return <Notice tone={status === 'differs' ? 'warning' : 'information'} text={t('dividend.replaces', calculated)} />;
}

/** What deserves a second look before saving. None of it stops the save. */
export function TradeWarnings({ leg: { terms, posting, position } }: { leg: LegForm }): ReactElement | null {
  const { t } = useTranslation();
  if (!terms) return null;
  const expectedE2 = expectedUnitsE2(terms);
  return (
    <>
      {expectedE2 !== null && (
        <Notice tone="warning" text={t('trade.unitsDiffer', { units: formatUnits(expectedE2) })} />
      )}
      {position && posting && isDividend(posting) && dividendNotice(t, posting, position)}
      {position && posting?.takenLots && posting.cashFen > 0 && (
        <SaleNotices
          market={position.market}
          soldLots={posting.takenLots.map((lot) => lotStatus(position.market, lot, posting.day))}
        />
      )}
    </>
  );
}
