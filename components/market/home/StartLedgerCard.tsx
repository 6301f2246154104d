import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerView } from '@/hooks/ledger/useLedger';
import type { ScreenData } from '@/hooks/common/useScreenData';
import { GuestSignInButton } from '@/components/user/account/GuestSignInButton';
import { DataPlaceholder } from '@/components/frame/DataPlaceholder';
import { LedgerHeadline } from '@/components/ledger/LedgerHeadline';
import { UpgradeNotice } from '@/components/ledger/UpgradeNotice';
import { openTradeForm } from '@/components/links';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ItemLine } from '@/components/ui/ItemLine';
import { Pill, PillRow } from '@/components/ui/Pill';

export function LedgerSummaryCard({ source }: { source: ScreenData<LedgerView> }): ReactElement {
  const { t } = useTranslation();
  if (!source.data) return <DataPlaceholder source={source} skeleton={['line', 'figure', 'line']} />;
  if (source.data.trades.length === 0) {
    return (
      <Card>
        <ItemLine
          tileIcon={{ icon: 'book-open', tone: 'accent' }}
          title={t('ledger.empty.title')}
          detail={t('ledger.empty.body')}
        />
        <ButtonRow>
          <GuestSignInButton />
          <Button label={t('ledger.addFirstTrade')} onPress={openTradeForm} />
        </ButtonRow>
      </Card>
    );
  }
  return (
    <>
      <LedgerHeadline canHide ledger={source.data} />
      <UpgradeNotice canHide ledger={source.data} />
      <PillRow>
        <Pill icon="book-open" label={t('tools.ledger.title')} onPress={() => router.push('/ledger')} />
        <Pill icon="plus" label={t('tools.trade.title')} onPress={openTradeForm} />
      </PillRow>
    </>
  );
}
