import type { ReactElement } from 'react';
import { AccountCard } from '@/components/user/account/AccountCard';
import { AboutMenu, SignedInMenus } from '@/components/user/account/AccountMenus';
import { GuestCard } from '@/components/user/account/GuestCard';
import { Preferences } from '@/components/user/account/Preferences';
import { SignOutButton } from '@/components/user/account/SignOutButton';
import { TabHeader } from '@/components/frame/Headers';
import { Page, Screen } from '@/components/frame/Screen';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useSession } from '@/stores/user/session';

export default function MeRoute(): ReactElement {
  const { t } = useTranslation();
  const account = useSession((session) => session.account);
  return (
    <Screen header={<TabHeader title={t('tabs.me')} />}>
      <Page>
        {account ? <AccountCard account={account} /> : <GuestCard />}
        {account && <SignedInMenus account={account} />}
        <Preferences />
        <AboutMenu isSignedIn={!!account} />
        {account && <SignOutButton />}
      </Page>
    </Screen>
  );
}
