import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberScreen } from '@/components/user/account/MemberScreen';
import { ProfileEditor } from '@/components/user/account/ProfileEditor';
import { BackHeader } from '@/components/frame/Headers';

export default function EditProfileRoute(): ReactElement {
  const { t } = useTranslation();
  const header = <BackHeader title={t('me.editProfile')} parent="/me" />;
  return <MemberScreen header={header}>{(_, me) => <ProfileEditor header={header} me={me} />}</MemberScreen>;
}
