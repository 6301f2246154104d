import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountCard } from '@/components/account/AccountCard';
import { GuestCard } from '@/components/account/GuestCard';
import { Preferences } from '@/components/account/Preferences';
import { SignOutButton } from '@/components/account/SignOutButton';
import { AlertsRow } from '@/components/alerts/AlertsRow';
import { TabHeader } from '@/components/frame/Headers';
import { Page, Screen } from '@/components/frame/Screen';
import { PurchaseRows } from '@/components/learning/PurchaseRows';
import { NoticeSettingsRow } from '@/components/notices/NoticeSettingsRow';
import { Menu } from '@/components/ui/Menu';
import { useSession } from '@/stores/session';

export default function MeRoute(): ReactElement {
  const { t } = useTranslation();
  const account = useSession((session) => session.account);
  return (
    <Screen header={<TabHeader title={t('tabs.me')} />}>
      <Page>
        {account ? <AccountCard account={account} /> : <GuestCard />}
        {account && (
          <Menu>
            <NoticeSettingsRow />
            <AlertsRow />
            <PurchaseRows />
          </Menu>
        )}
        <Preferences />
        {account && <SignOutButton />}
      </Page>
    </Screen>
  );
}
