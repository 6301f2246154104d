import type { ReactElement, ReactNode } from 'react';
import { sessionPath, type LiveSession } from '@/core/learning/session';
import { useNow } from '@/hooks/common/useNow';
import { useTranslation } from '@/hooks/common/useTranslation';
import { clockText, startText } from '@/locales/text/sessionTimes';
import { playbackPositionOf, useViewing } from '@/stores/learning/viewing';
import { Tag } from '../../ui/Tag';
import { MediaCard } from '../MediaCard';
import { ProgressBar } from '../ProgressBar';

type Session = LiveSession<number>;

const LOOKS = {
  live: { icon: 'radio', tone: 'danger' },
  scheduled: { icon: 'calendar', tone: 'information' },
  replay: { icon: 'play', tone: 'accent' },
  interview: { icon: 'mic', tone: 'warning' },
  ended: { icon: 'film', tone: 'supporting' },
} as const;

function lookOf({ state, kind, replayUrl }: Session): keyof typeof LOOKS {
  if (state !== 'ended' || !replayUrl) return state;
  return kind === 'interview' ? kind : 'replay';
}

export function SessionTags({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const isFollowed = useViewing(({ followed }) => followed.some(({ id }) => id === session.id));
  const look = lookOf(session);
  return (
    <>
      <Tag tone={LOOKS[look].tone} label={t(`live.look.${look}`)} />
      {session.kind === 'interview' && look !== 'interview' && <Tag tone="warning" label={t('live.look.interview')} />}
      {isFollowed && <Tag icon="bell" tone="accent" label={t('live.following')} />}
      {!session.isPublished && <Tag icon="eye-off" label={t('editor.draft')} />}
    </>
  );
}

interface SessionCardProps {
  session: Session;
  isWide?: boolean;
  onPress?: () => void;
  children?: ReactNode;
}

export function SessionCard({ session, isWide, onPress, children }: SessionCardProps): ReactElement {
  const { t } = useTranslation();
  const start = startText(t, session.startAt, useNow());
  const position = useViewing((viewing) => playbackPositionOf(viewing, sessionPath(session.id)));
  return (
    <MediaCard
      cover={{ ...LOOKS[lookOf(session)], isWide }}
      tags={<SessionTags session={session} />}
      title={session.title}
      details={[session.guest, start]}
      onPress={onPress}
    >
      {position && (
        <ProgressBar
          share={position.atSeconds / position.lengthSeconds}
          label={t('player.resumesAt', { time: clockText(position.atSeconds) })}
        />
      )}
      {children}
    </MediaCard>
  );
}
