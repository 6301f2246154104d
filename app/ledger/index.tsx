import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { HoldingList } from '@/components/ledger/HoldingList';
import { openTradeForm } from '@/components/links';
import { IconButton } from '@/components/ui/IconButton';

export default function LedgerRoute(): ReactElement {
  const { t } = useTranslation();
  const header = (
    <BackHeader title={t('tools.ledger.title')} parent="/tools">
      <IconButton look="filled" icon="plus" label={t('trade.addTitle')} onPress={openTradeForm} />
    </BackHeader>
  );
  return (
    <Screen header={header}>
      <HoldingList />
    </Screen>
  );
}
