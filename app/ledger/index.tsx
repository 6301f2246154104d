import type { ReactElement } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { HoldingList } from '@/components/ledger/list/HoldingList';
import { openTradeForm } from '@/components/links';
import { IconButton } from '@/components/ui/IconButton';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useAccountScope } from '@/hooks/ledger/useAccountScope';

export default function LedgerRoute(): ReactElement {
  const { t } = useTranslation();
  const scope = useAccountScope();
  const header = (
    <BackHeader title={t('tools.ledger.title')} parent="/tools">
      <IconButton
        look="filled"
        icon="plus"
        label={t('trade.title.new')}
        onPress={() => openTradeForm({ account: scope.accountId })}
      />
    </BackHeader>
  );
  return (
    <Screen header={header}>
      <HoldingList scope={scope} />
    </Screen>
  );
}
