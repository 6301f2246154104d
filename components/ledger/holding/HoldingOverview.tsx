import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNav, formatUnits } from '@/core/common/format';
import type { LedgerView } from '@/hooks/ledger/useLedger';
import { GuestSignInButton } from '@/components/user/account/GuestSignInButton';
import { FundTitle } from '@/components/funds/FundTitle';
import { Notice } from '@/components/ui/Notice';
import { Prompt } from '@/components/ui/Prompt';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { DividendNotice } from './DividendNotice';
import { LedgerBreakdown } from '../LedgerBreakdown';
import { LedgerHeadline } from '../LedgerHeadline';

/** `ledger` holds this one fund only. */
export function HoldingOverview({ ledger }: { ledger: LedgerView }): ReactElement {
  const { t } = useTranslation();
  const holding = ledger.holdings.at(0);
  if (ledger.trades.length === 0)
    return (
      <Prompt picture="book-open" title={t('holding.empty.title')} body={t('holding.empty.body')}>
        <GuestSignInButton />
      </Prompt>
    );
  if (!holding)
    return <Notice tone="warning" text={t('ledger.unknownFunds', { codes: ledger.unknownFundCodes.join(', ') })} />;

  const { fund, navDate, unrecordedDividends, oversoldCount } = holding;
  const facts = [
    { label: t('holding.units'), text: formatUnits(holding.unitsE2) },
    fund.type === 'money'
      ? { label: t('holding.income'), text: formatUnits(holding.incomeE2) }
      : { label: t('holding.averageCost'), text: formatNav(holding.averageCostE4) },
    navDate !== null && { label: t('holding.navOn', { date: navDate }), text: formatNav(holding.navE4) },
  ];
  return (
    <>
      <FundTitle fund={fund} />
      <LedgerHeadline ledger={ledger} />
      {oversoldCount > 0 && <Notice tone="danger" text={t('holding.oversold', { count: oversoldCount })} />}
      {unrecordedDividends.length > 0 && <DividendNotice fundCode={fund.code} unrecorded={unrecordedDividends} />}
      <LedgerBreakdown valuation={holding} leading={facts} />
      <SectionTitle title={t('holding.trades')} />
    </>
  );
}
