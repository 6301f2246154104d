import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LiveSession } from '@/core/learning/session';
import { useNow } from '@/hooks/common/useNow';
import { useTranslation } from '@/hooks/common/useTranslation';
import { startText } from '@/locales/text/sessionTimes';
import { Blocks } from '../../frame/Screen';
import { Card } from '../../ui/Card';
import { ItemLine } from '../../ui/ItemLine';
import { Notice } from '../../ui/Notice';
import { TagRow } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Cover } from '../Cover';
import { ProfileLink } from '../ProfileLink';
import { SessionTags } from './SessionCard';

export function SessionAbout({ session }: { session: LiveSession<number> }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const { title, guest, summary, startAt, state, replayUrl } = session;
  return (
    <View role="article" tabIndex={0}>
      <Blocks>
        {state === 'scheduled' && <Cover isWide icon="calendar" tone="information" />}
        {state === 'scheduled' && startAt <= nowMs && <Notice tone="information" text={t('live.awaited')} />}
        {state === 'ended' && !replayUrl && <Notice tone="information" text={t('live.noReplay')} />}
        <TagRow>
          <SessionTags session={session} />
        </TagRow>
        <Text role="heading" kind="feature">
          {title}
        </Text>
        <Card>
          <ItemLine tileIcon={{ icon: 'user', tone: 'accent' }} title={guest} detail={t('live.guest')} />
          <ItemLine
            tileIcon={{ icon: 'clock', tone: 'information' }}
            title={startText(t, startAt, nowMs)}
            detail={t('live.yourTime')}
          />
          <ProfileLink profilePath={session.profilePath} />
        </Card>
        {summary !== '' && <Text kind="reading">{summary}</Text>}
      </Blocks>
    </View>
  );
}
