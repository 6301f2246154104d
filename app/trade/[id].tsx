import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { GuestSignInButton } from '@/components/user/account/GuestSignInButton';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { TradeEditor } from '@/components/ledger/trade/TradeEditor';
import { Button } from '@/components/ui/Button';
import { Prompt } from '@/components/ui/Prompt';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useTradeToEdit } from '@/hooks/ledger/useTradeToEdit';

export default function EditTradeRoute(): ReactElement {
  const { t } = useTranslation();
  const source = useTradeToEdit(useLocalSearchParams<{ id: string }>().id);
  if (source.data && source.data !== 'gone') return <TradeEditor {...source.data} />;
  return (
    <Screen header={<BackHeader title={t('trade.title.stored')} parent="/ledger" />}>
      <DataFrame source={source} skeleton={['control', 'line', 'control', 'line', 'control']}>
        {() => (
          <Prompt picture="book-open" title={t('trade.gone.title')} body={t('trade.gone.body')}>
            <Button label={t('trade.gone.action')} onPress={() => router.dismissTo('/ledger')} />
            <GuestSignInButton />
          </Prompt>
        )}
      </DataFrame>
    </Screen>
  );
}
