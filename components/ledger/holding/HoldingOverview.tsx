import { Fragment, type ReactElement } from 'react';
import { BelowTheFold } from '@/components/frame/BelowTheFold';
import { FundTitle } from '@/components/funds/FundTitle';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { formatNav, formatUnits } from '@/core/common/format';
import { trackedIndexQuote } from '@/core/ledger/reports/holdingList';
import type { Holding } from '@/core/ledger/reports/holdings';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useIndexQuotes, type LedgerView } from '@/hooks/ledger/useLedger';
import type { SellableLots } from '@/hooks/ledger/useSellableLots';
import { accountName } from '@/locales/text/trades';
import { IndexMove } from '../IndexMove';
import { LedgerBreakdown } from '../LedgerBreakdown';
import { LedgerHeadline } from '../LedgerHeadline';
import { DividendNotices } from './DividendNotices';
import { HoldingChart } from './HoldingChart';
import { PositionMenu } from './PositionMenu';

interface HoldingOverviewProps {
  /** Narrowed to this one fund. */
  ledger: LedgerView;
  holding: Holding;
  sellable: readonly SellableLots[];
}

export function HoldingOverview({ ledger, holding, sellable }: HoldingOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { fund, navDate, oversoldCount } = holding;
  const { accounts, scope } = ledger;
  const indexQuote = trackedIndexQuote(holding, ledger, useIndexQuotes(ledger));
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
      <LedgerHeadline ledger={ledger} accountName={scope.accountId && accountName(t, accounts, scope.accountId)} />
      {indexQuote && <IndexMove quote={indexQuote} />}
      {oversoldCount > 0 && <Notice tone="danger" text={t('holding.oversold', { count: oversoldCount })} />}
      <HoldingChart ledger={ledger} holding={holding} />
      <BelowTheFold>
        {sellable.map((own) => (
          <Fragment key={own.position.accountId}>
            {sellable.length > 1 && <SectionTitle title={accountName(t, accounts, own.position.accountId)} />}
            <DividendNotices position={own.position} />
            <PositionMenu sellable={own} />
          </Fragment>
        ))}
        <SectionTitle title={t('holding.position')} />
        <LedgerBreakdown valuation={holding} leading={facts} />
      </BelowTheFold>
    </>
  );
}
