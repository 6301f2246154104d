import { useState, type ReactElement } from 'react';
import { DataFrame } from '@/components/frame/DataFrame';
import { AccountSheet } from '@/components/ledger/accounts/AccountSheet';
import { AccountSubtotalCard } from '@/components/ledger/accounts/AccountSubtotalCard';
import { LedgerHeadline } from '@/components/ledger/LedgerHeadline';
import { LedgerScreen } from '@/components/ledger/LedgerScreen';
import { SyncTag } from '@/components/ledger/SyncTag';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useAccounts, type AccountSubtotal } from '@/hooks/ledger/useAccounts';

export default function AccountsRoute(): ReactElement {
  const { t } = useTranslation();
  const source = useAccounts();
  const [sheet, setSheet] = useState<{ existing?: AccountSubtotal } | null>(null);
  return (
    <LedgerScreen
      title={t('accounts.title')}
      footer={source.data && <Button icon="plus" label={t('accounts.add')} onPress={() => setSheet({})} />}
    >
      <DataFrame
        source={source}
        skeleton={['line', 'figure', 'line', 'card', 'card']}
        tags={<SyncTag ledger={source.data?.combined} />}
      >
        {({ combined, subtotals }) => (
          <>
            {combined.trades.length > 0 && <LedgerHeadline ledger={combined} />}
            {subtotals.length === 1 && <Text tone="supporting">{t('accounts.about')}</Text>}
            {subtotals.map((existing) => (
              <AccountSubtotalCard
                key={existing.account.id}
                subtotal={existing}
                onEdit={() => setSheet({ existing })}
              />
            ))}
          </>
        )}
      </DataFrame>
      {sheet && <AccountSheet {...sheet} onClose={() => setSheet(null)} />}
    </LedgerScreen>
  );
}
