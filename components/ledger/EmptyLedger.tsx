import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useSession } from '@/stores/user/session';
import { GuestSignInButton } from '../user/account/GuestSignInButton';
import { openTradeForm } from '../links';
import { Button } from '../ui/Button';
import { Prompt } from '../ui/Prompt';
import { Rings } from '../ui/Rings';

export function EmptyLedger({ account }: { account: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const isGuest = useSession((session) => session.account === null);
  return (
    <Prompt
      picture={<Rings />}
      title={t(account ? 'accounts.empty' : 'ledger.empty.title')}
      body={t(isGuest ? 'ledger.empty.guestBody' : 'ledger.empty.body')}
    >
      <Button
        icon="edit-3"
        label={t('addHoldings.title')}
        onPress={() => router.push({ pathname: '/ledger/add-holdings', params: { account } })}
      />
      <Button
        look="outlined"
        icon="plus"
        label={t('ledger.addFirstTrade')}
        onPress={() => openTradeForm({ account })}
      />
      {isGuest ? (
        <GuestSignInButton />
      ) : (
        <Button
          look="outlined"
          icon="download"
          label={t('importing.title')}
          onPress={() => router.push({ pathname: '/ledger/import', params: { account } })}
        />
      )}
    </Prompt>
  );
}
