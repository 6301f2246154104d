import type { ReactElement } from 'react';
import { singleLine } from '@/core/community/text';
import type { User } from '@/core/user/user';
import { ShareButton } from '@/components/share/ShareButton';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Credential } from './Credential';

export function ShareProfileButton({ person }: { person: User<number> }): ReactElement {
  const { t } = useTranslation();
  const { id, displayName, role, bio, followerCount = 0 } = person;
  return (
    <ShareButton
      fileName="profile"
      kindLabel={t('person.title')}
      title={singleLine(displayName)}
      detail={`${t(`role.${role}`)} · ${t('planners.followers', { count: followerCount })}`}
      path={`/user/${id}`}
    >
      <Credential of={person} />
      {!!bio && <Text>{singleLine(bio)}</Text>}
    </ShareButton>
  );
}
