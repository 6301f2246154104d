import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { playableUrlOf, sessionPath, type LiveSession } from '@/core/learning/session';
import { useNow } from '@/hooks/common/useNow';
import { useUndatedData } from '@/hooks/common/useScreenData';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWatchedDoc } from '@/hooks/common/useWatchedDoc';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { ShareButton } from '@/components/share/ShareButton';
import { Text } from '@/components/ui/Text';
import { shanghaiDateTime } from '@/core/common/dates';
import { Choice } from '@/components/ui/forms/Choice';
import { Player } from '../media';
import { ContentUnavailable } from '../ContentUnavailable';
import { CommentBar } from './CommentBar';
import { CommentStream } from './CommentStream';
import { FollowSessionButton } from './FollowSessionButton';
import { SessionAbout } from './SessionAbout';

const PANES = ['about', 'comments'] as const;

export function SessionDetail({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const source = useUndatedData(useWatchedDoc<LiveSession<number>>(sessionPath(id)));
  const nowMs = useNow();
  const [chosen, setChosen] = useState<(typeof PANES)[number]>();

  const session = source.data;
  // Going live opens the comments, and they stay open when it ends.
  if (!chosen && session?.state === 'live') setChosen('comments');
  const pane = chosen ?? 'about';
  const showsComments = !!session && pane === 'comments';
  const isUpcoming = session?.state === 'scheduled' && session.startAt > nowMs;
  const url = session && playableUrlOf(session);
  const header = (
    <BackHeader title={showsComments ? session.title : t('live.title')} parent="/live">
      {session?.isPublished && (
        <ShareButton
          fileName="session"
          kindLabel={t(`editor.kind.${session.kind}`)}
          title={session.title}
          detail={`${session.guest}\n${t('live.inBeijing', { time: shanghaiDateTime(session.startAt) })}`}
          path={`/live/${id}`}
        >
          <Text>{session.summary}</Text>
        </ShareButton>
      )}
    </BackHeader>
  );
  return (
    <Screen
      header={header}
      footer={
        showsComments ? <CommentBar session={session} /> : isUpcoming && <FollowSessionButton session={session} />
      }
    >
      <View style={styles.body}>
        {session && (
          <View style={styles.top}>
            {!!url &&
              (session.state === 'live' ? <Player isLive url={url} /> : <Player url={url} path={sessionPath(id)} />)}
            <Choice
              label={session.title}
              options={PANES}
              labelOf={(each) => t(`live.${each}`)}
              value={pane}
              onChange={setChosen}
            />
          </View>
        )}
        {showsComments ? (
          <CommentStream session={session} />
        ) : (
          <DataFrame
            source={source}
            skeleton={['card', 'control', 'figure', 'card']}
            absent={<ContentUnavailable from="live" />}
          >
            {(found) => <SessionAbout session={found} />}
          </DataFrame>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // With the keyboard open on a small phone, the player gives way to the composer.
  body: { flex: 1, overflow: 'hidden' },
  top: { gap: space.m, paddingHorizontal: space.gutter, paddingBottom: space.m },
});
