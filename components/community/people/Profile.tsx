import type { ReactElement } from 'react';
import { paths } from '@/core/common/documents/paths';
import { isBanned, type User } from '@/core/user/user';
import { useBlockedIds } from '@/hooks/community/useBlocks';
import { useNow } from '@/hooks/common/useNow';
import { usePostsOf } from '@/hooks/community/usePosts';
import type { ScreenData } from '@/hooks/common/useScreenData';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Appearances } from '@/components/learning/Appearances';
import { BanNotice } from '../BanNotice';
import { ContentMenu } from '../ContentMenu';
import { FeedPlaceholder, postRows } from '../posts/FeedState';
import { DeletedContent } from '../posts/DeletedContent';
import { DataFrame } from '@/components/frame/DataFrame';
import { useModerationCommand } from '../moderation/useModerationCommand';
import { OwnerPortfolios } from '@/components/portfolios/lists/OwnerPortfolios';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { ProfileCard } from './ProfileCard';

interface ProfileProps {
  uid: string;
  isMe: boolean;
  source: ScreenData<User<number> | null>;
}

export function Profile({ uid, isMe, source }: ProfileProps): ReactElement {
  const { t } = useTranslation();
  const isBlocked = useBlockedIds().includes(uid);
  const feed = usePostsOf(uid);
  return (
    <DataFrame
      source={source}
      skeleton={['chart', 'card']}
      absent={<DeletedContent what="person" />}
      rows={isBlocked ? undefined : postRows(feed)}
    >
      {(person) => (
        <>
          <ProfileCard person={person} isMe={isMe} />
          <BanNotice />
          <OwnerPortfolios uid={uid} />
          <Appearances profilePath={paths.user(uid)} />
          <SectionTitle title={t('person.posts')} />
          {isBlocked ? (
            <Notice tone="information" text={t('person.isBlocked')} />
          ) : (
            <FeedPlaceholder feed={feed}>
              <Text tone="supporting">{t('person.noPosts')}</Text>
            </FeedPlaceholder>
          )}
        </>
      )}
    </DataFrame>
  );
}

export function PersonMenu({ person: { id, bannedUntil } }: { person: User<number> }): ReactElement {
  const { t } = useTranslation();
  const moderation = useModerationCommand();
  const unban = (): void => moderation.run({ action: 'unban', userId: id, seenUntilMs: bannedUntil });
  return (
    <ContentMenu
      target={{ kind: 'user', path: paths.user(id), authorId: id }}
      staffItems={[
        isBanned(bannedUntil, useNow()) && { icon: 'user-check', label: t('staff.action.unban'), onPress: unban },
      ]}
    />
  );
}
