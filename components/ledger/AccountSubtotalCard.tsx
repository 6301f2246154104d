import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatYuan } from '@/core/format';
import type { AccountSubtotal } from '@/hooks/useAccounts';
import { accountName } from '@/locales/trades';
import { Card } from '../ui/Card';
import { FactStrip } from '../ui/Facts';
import { yuanChange } from '../ui/figures';
import { ItemLine } from '../ui/ItemLine';
import { Pill, PillRow } from '../ui/Pill';
import { Text } from '../ui/Text';

interface AccountSubtotalCardProps {
  subtotal: AccountSubtotal;
  onEdit: () => void;
}

export function AccountSubtotalCard({ subtotal, onEdit }: AccountSubtotalCardProps): ReactElement {
  const { t } = useTranslation();
  const { account, ledger, tradeCount } = subtotal;
  const name = accountName(t, [account], account.id);
  return (
    <Card>
      <ItemLine
        emblem={{ icon: 'briefcase', tone: 'information' }}
        title={name}
        detail={t('accounts.tradeCount', { count: tradeCount })}
      >
        {tradeCount > 0 && <Text kind="row">{formatYuan(ledger.total.marketValueFen)}</Text>}
      </ItemLine>
      {tradeCount > 0 && (
        <FactStrip
          facts={[
            { label: t('ledger.cost'), text: formatYuan(ledger.total.costFen) },
            { label: t('ledger.profit'), ...yuanChange(ledger.total.profitFen) },
          ]}
        />
      )}
      <PillRow>
        <Pill
          icon="book-open"
          label={t('ledger.holdings')}
          spoken={t('accounts.openNamed', { name })}
          onPress={() => router.dismissTo({ pathname: '/ledger', params: { account: account.id } })}
        />
        <Pill
          icon="edit-2"
          label={t('accounts.editShort')}
          spoken={t('accounts.editNamed', { name })}
          onPress={onEdit}
        />
      </PillRow>
    </Card>
  );
}
