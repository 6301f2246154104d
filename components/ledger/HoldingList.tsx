import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLedger } from '@/hooks/useLedger';
import { DataFrame } from '../frame/DataFrame';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { SectionTitle } from '../ui/SectionTitle';
import { EmptyLedger } from './EmptyLedger';
import { HoldingCard } from './HoldingCard';
import { LedgerBreakdown } from './LedgerBreakdown';
import { LedgerHeadline } from './LedgerHeadline';
import { openTradeForm } from '../links';
import { OverwriteNotices } from './OverwriteNotices';
import { SyncTag } from './SyncTag';

export function HoldingList(): ReactElement {
  const { t } = useTranslation();
  const source = useLedger();
  return (
    <DataFrame
      source={source}
      bones={['line', 'figure', 'line', 'card', 'card', 'card']}
      tags={<SyncTag ledger={source.data} />}
      rows={{
        of: (ledger) => ledger.holdings,
        keyOf: (holding) => holding.fund.code,
        render: (holding) => <HoldingCard holding={holding} />,
      }}
    >
      {(ledger) => (
        <>
          <OverwriteNotices ledger={ledger} />
          {ledger.trades.length === 0 ? <EmptyLedger /> : <LedgerHeadline ledger={ledger} />}
          {ledger.unknownFundCodes.length > 0 && (
            <Notice tone="warning" text={t('ledger.unknownFunds', { codes: ledger.unknownFundCodes.join(', ') })} />
          )}
          {ledger.total.marketValueFen !== null && <LedgerBreakdown valuation={ledger.total} />}
          {ledger.holdings.length > 0 && (
            <SectionTitle title={t('ledger.holdings')}>
              <Button look="plain" icon="plus" label={t('common.add')} onPress={openTradeForm} />
            </SectionTitle>
          )}
        </>
      )}
    </DataFrame>
  );
}
