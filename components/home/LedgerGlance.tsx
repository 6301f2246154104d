import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerView } from '@/hooks/useLedger';
import type { ScreenData } from '@/hooks/useScreenData';
import { GuestSignInButton } from '../account/GuestSignInButton';
import { Awaited } from '../frame/Awaited';
import { LedgerHeadline } from '../ledger/LedgerHeadline';
import { openTradeForm } from '../links';
import { Button, ButtonRow } from '../ui/Button';
import { Card } from '../ui/Card';
import { ItemLine } from '../ui/ItemLine';
import { Pill, PillRow } from '../ui/Pill';

export function LedgerGlance({ source }: { source: ScreenData<LedgerView> }): ReactElement {
  const { t } = useTranslation();
  if (!source.data) return <Awaited source={source} bones={['line', 'figure', 'line']} />;
  if (source.data.trades.length === 0) {
    return (
      <Card>
        <ItemLine
          emblem={{ icon: 'book-open', tone: 'accent' }}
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
      <PillRow>
        <Pill icon="book-open" label={t('tools.ledger.title')} onPress={() => router.push('/ledger')} />
        <Pill icon="plus" label={t('tools.trade.title')} onPress={openTradeForm} />
      </PillRow>
    </>
  );
}
