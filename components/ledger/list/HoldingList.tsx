import { useMemo, useState, type ReactElement } from 'react';
import { DataFrame } from '@/components/frame/DataFrame';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { isSoldOut, sortHoldings, trackedIndexQuote } from '@/core/ledger/reports/holdingList';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { AccountScope } from '@/hooks/ledger/useAccountScope';
import { useIndexQuotes, useLedger } from '@/hooks/ledger/useLedger';
import { accountName } from '@/locales/text/trades';
import { useSettings } from '@/stores/user/settings';
import { AccountScopeChoice } from '../accounts/AccountChoice';
import { EmptyLedger } from '../EmptyLedger';
import { LedgerBreakdown } from '../LedgerBreakdown';
import { LedgerHeadline } from '../LedgerHeadline';
import { LedgerTiles } from '../LedgerTiles';
import { OverwriteNotices } from '../OverwriteNotices';
import { DueInstalments, DueInstalmentsLink } from '../plans/DueInstalments';
import { SyncTag } from '../SyncTag';
import { UpgradeNotice } from '../UpgradeNotice';
import { HoldingCard, needsAttention, UnpricedFundCard } from './HoldingCard';
import { HoldingHeadings } from './HoldingHeadings';

export function HoldingList({ scope }: { scope: AccountScope }): ReactElement {
  const { t } = useTranslation();
  const { accountId: account } = scope;
  const source = useLedger({ accountId: account });
  const holdings = source.data?.holdings;
  const quotes = useIndexQuotes(source.data);
  const order = useSettings((settings) => settings.holdingOrder);
  const [showsSoldOut, setShowsSoldOut] = useState(false);
  const { rows, foldedCount } = useMemo(() => {
    const sorted = sortHoldings(holdings ?? [], order);
    const folded = sorted.filter((holding) => isSoldOut(holding) && !needsAttention(holding));
    const current = sorted.filter((holding) => !folded.includes(holding));
    return { rows: showsSoldOut ? [...current, ...folded] : current, foldedCount: folded.length };
  }, [holdings, order, showsSoldOut]);

  return (
    <DataFrame
      source={source}
      skeleton={['line', 'figure', 'line', 'row', 'row', 'row', 'row']}
      tags={<SyncTag ledger={source.data} />}
      rows={{
        of: () => rows,
        inViewCount: 4,
        keyOf: (holding) => holding.fund.code,
        render: (holding, ledger) => (
          <HoldingCard holding={holding} indexQuote={trackedIndexQuote(holding, ledger, quotes)} account={account} />
        ),
      }}
      after={(ledger) => (
        <>
          {ledger.unknownFundCodes.map((code) => (
            <UnpricedFundCard key={code} code={code} account={account} />
          ))}
          {foldedCount > 0 && (
            <Button
              look="plain"
              icon={showsSoldOut ? 'chevron-up' : 'chevron-down'}
              label={t(showsSoldOut ? 'ledger.hideSoldOut' : 'ledger.showSoldOut', { total: foldedCount })}
              onPress={() => setShowsSoldOut(!showsSoldOut)}
            />
          )}
          {ledger.plans.length > 0 && <DueInstalments accountId={account} />}
          {ledger.total.marketValueFen !== null && (
            <>
              <SectionTitle title={t('ledger.breakdown')} />
              <LedgerBreakdown valuation={ledger.total} />
            </>
          )}
        </>
      )}
    >
      {(ledger) => (
        <>
          <OverwriteNotices ledger={ledger} />
          <AccountScopeChoice scope={scope} />
          {ledger.trades.length === 0 ? (
            <EmptyLedger account={account} />
          ) : (
            <LedgerHeadline
              ledger={ledger}
              accountName={account && accountName(t, ledger.accounts, account)}
              action={ledger.plans.length > 0 && <DueInstalmentsLink accountId={account} />}
            />
          )}
          {!account && <UpgradeNotice ledger={ledger} />}
          <LedgerTiles account={account} />
          {rows.length > 0 && <HoldingHeadings order={order} />}
        </>
      )}
    </DataFrame>
  );
}
