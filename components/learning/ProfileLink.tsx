import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Byline } from '../community/people/Byline';
import { openManager } from '../links';
import { Icon } from '../ui/Icon';
import { MenuRow } from '../ui/Menu';

/** Leads from a course or a session to its teacher or guest, who is a user or a fund manager. */
export function ProfileLink({ profilePath }: { profilePath: string | null | undefined }): ReactElement | null {
  const { t } = useTranslation();
  if (!profilePath) return null;
  const [collection, id] = profilePath.split('/');
  return collection === 'users' ? (
    <Byline uid={id} detail={t('learning.viewProfile')}>
      <Icon name="chevron-right" tone="faint" />
    </Byline>
  ) : (
    <MenuRow icon="briefcase" label={t('learning.viewManager')} onPress={() => openManager(decodeURIComponent(id))} />
  );
}
