import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { formatMoney } from '@/core/common/format';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { AccountSubtotal } from '@/hooks/ledger/useAccounts';
import { accountName } from '@/locales/text/trades';
import { Card } from '@/components/ui/Card';
import { FactStrip } from '@/components/ui/figures/Facts';
import { moneyChange } from '@/components/ui/figures/figures';
import { ItemLine } from '@/components/ui/ItemLine';
import { Pill, PillRow } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';

interface AccountSubtotalCardProps {
  subtotal: AccountSubtotal;
  onEdit: () => void;
}

export function AccountSubtotalCard({ subtotal, onEdit }: AccountSubtotalCardProps): ReactElement {
  const { t } = useTranslation();
  const { account, totals, tradeCount } = subtotal;
  const name = accountName(t, [account], account.id);
  return (
    <Card>
      <ItemLine
        tileIcon={{ icon: 'briefcase', tone: 'information' }}
        title={name}
        detail={t('accounts.tradeCount', { count: tradeCount })}
      >
        {totals.map(({ currency, marketValueFen }) => (
          <Text key={currency} kind="row" align="right">
            {formatMoney(marketValueFen, currency)}
          </Text>
        ))}
      </ItemLine>
      {totals.map(({ currency, costFen, feesFen, profitFen }) => (
        <FactStrip
          key={currency}
          facts={[
            { label: t('ledger.cost'), text: formatMoney(costFen, currency) },
            { label: t('ledger.fees'), text: formatMoney(feesFen, currency) },
            { label: t('ledger.profit'), ...moneyChange(profitFen, currency) },
          ]}
        />
      ))}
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
