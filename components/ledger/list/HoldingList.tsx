import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountScope } from '@/hooks/ledger/useAccountScope';
import { useLedger } from '@/hooks/ledger/useLedger';
import { accountName } from '@/locales/text/trades';
import { DataFrame } from '../frame/DataFrame';
import { Button } from '../ui/Button';
import { SectionTitle } from '../ui/SectionTitle';
import { AccountScopeChoice } from './accounts/AccountChoice';
import { EmptyLedger } from './EmptyLedger';
import { HoldingCard, UnpricedFundCard } from './HoldingCard';
import { LedgerBreakdown } from './LedgerBreakdown';
import { LedgerHeadline } from './LedgerHeadline';
import { LedgerTiles } from './LedgerTiles';
import { openTradeForm } from '../links';
import { OverwriteNotices } from './OverwriteNotices';
import { DueInstalments } from './plans/DueInstalments';
import { SyncTag } from './SyncTag';
import { UpgradeNotice } from './UpgradeNotice';

export function HoldingList({ scope }: { scope: AccountScope }): ReactElement {
  const { t } = useTranslation();
  const { accountId: account } = scope;
  const source = useLedger({ accountId: account });
  return (
    <DataFrame
      source={source}
      skeleton={['line', 'figure', 'line', 'card', 'card', 'card']}
      tags={<SyncTag ledger={source.data} />}
      rows={{
        of: (ledger) => ledger.holdings,
        keyOf: (holding) => holding.fund.code,
        render: (holding) => <HoldingCard holding={holding} account={account} />,
      }}
    >
      {(ledger) => (
        <>
          <OverwriteNotices ledger={ledger} />
          <AccountScopeChoice scope={scope} />
          {ledger.trades.length === 0 ? (
            <EmptyLedger account={account} />
          ) : (
            <LedgerHeadline ledger={ledger} accountName={account && accountName(t, ledger.accounts, account)} />
          )}
          {!account && <UpgradeNotice ledger={ledger} />}
          <LedgerTiles account={account} />
          {ledger.plans.length > 0 && <DueInstalments accountId={account} />}
          {ledger.total.marketValueFen !== null && <LedgerBreakdown valuation={ledger.total} />}
          {ledger.holdings.length + ledger.unknownFundCodes.length > 0 && (
            <SectionTitle title={t('ledger.holdings')}>
              <Button look="plain" icon="plus" label={t('common.add')} onPress={() => openTradeForm({ account })} />
            </SectionTitle>
          )}
          {ledger.unknownFundCodes.map((code) => (
            <UnpricedFundCard key={code} code={code} account={account} />
          ))}
        </>
      )}
    </DataFrame>
  );
}
