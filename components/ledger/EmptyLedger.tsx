import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/stores/session';
import { GuestSignInButton } from '../account/GuestSignInButton';
import { BrowseFundsButton } from '../funds/BrowseFundsButton';
import { Button } from '../ui/Button';
import { Prompt } from '../ui/Prompt';
import { Rings } from '../ui/Rings';
import { openTradeForm } from '../links';

export function EmptyLedger(): ReactElement {
  const { t } = useTranslation();
  const isGuest = useSession((session) => session.account === null);
  return (
    <Prompt
      picture={<Rings />}
      title={t('ledger.empty.title')}
      body={t(isGuest ? 'ledger.empty.guestBody' : 'ledger.empty.body')}
    >
      <Button icon="plus" label={t('ledger.addFirstTrade')} onPress={openTradeForm} />
      {isGuest ? <GuestSignInButton /> : <BrowseFundsButton />}
    </Prompt>
  );
}
