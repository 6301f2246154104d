import type { ReactElement } from 'react';
import { SignedInOnly } from '@/components/user/account/SignedInOnly';
import { ProfileEditor } from '@/components/user/account/ProfileEditor';
import { BackHeader } from '@/components/frame/Headers';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function EditProfileRoute(): ReactElement {
  const { t } = useTranslation();
  const header = <BackHeader title={t('me.editProfile')} parent="/me" />;
  return <SignedInOnly header={header}>{(_, me) => <ProfileEditor header={header} me={me} />}</SignedInOnly>;
}
