import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { Account } from '@/stores/user/session';
import { AlertsRow } from '../alerts/AlertsRow';
import { PurchaseRows } from '@/components/learning/PurchaseRows';
import { openPerson } from '@/components/links';
import { NoticeSettingsRow } from '../notices/NoticeSettingsRow';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { BanNotice } from '@/components/community/BanNotice';

export function SignedInMenus({ account: { uid, role } }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <BanNotice />
      <Menu>
        {role === 'moderator' && (
          <MenuRow icon="shield" label={t('staff.title')} onPress={() => router.push('/moderation')} />
        )}
        <MenuRow icon="user" label={t('me.profile')} onPress={() => openPerson(uid)} />
        <MenuRow icon="bookmark" label={t('saved.title')} onPress={() => router.push('/account/saved')} />
        <MenuRow icon="edit-2" label={t('me.editProfile')} onPress={() => router.push('/account/profile')} />
        {role === 'investor' && (
          <MenuRow icon="award" label={t('me.planner.title')} onPress={() => router.push('/account/planner')} />
        )}
        <MenuRow icon="slash" label={t('person.blocked.title')} onPress={() => router.push('/account/blocked')} />
      </Menu>
      <Menu>
        <NoticeSettingsRow />
        <AlertsRow />
        <PurchaseRows />
      </Menu>
    </>
  );
}

export function AboutMenu({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Menu>
      <MenuRow icon="file-text" label={t('about.terms.title')} onPress={() => router.push('/about/terms')} />
      <MenuRow icon="lock" label={t('about.privacy.title')} onPress={() => router.push('/about/privacy')} />
      <MenuRow icon="mail" label={t('about.contact.title')} onPress={() => router.push('/about/contact')} />
      {isSignedIn && (
        <MenuRow
          isDangerous
          icon="trash-2"
          label={t('accountDeletion.title')}
          onPress={() => router.push('/account/delete')}
        />
      )}
    </Menu>
  );
}
