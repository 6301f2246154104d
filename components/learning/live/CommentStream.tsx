import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { commentPath, type LiveComment, type LiveSession } from '@/core/learning/session';
import { useLiveComments } from '@/hooks/learning/useLive';
import { useNow } from '@/hooks/common/useNow';
import { useTranslation } from '@/hooks/common/useTranslation';
import { removeDoc } from '@/lib/common/firebase/writes';
import { actAs } from '@/stores/user/session';
import { ContentSheet } from '../../community/ContentSheet';
import { Page } from '../../frame/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { CommentRow } from './CommentRow';

/** The newest comment is at the foot, by the composer. */
export function CommentStream({ session }: { session: LiveSession<number> }): ReactElement {
  const { t } = useTranslation();
  const { comments, isReconnecting } = useLiveComments(session.id);
  const nowMs = useNow();
  // Held here, since a busy stream drops the comment's row while its report is being typed.
  const [picked, setPicked] = useState<LiveComment<number> | null>(null);
  return (
    <>
      <View role="status" aria-live="polite" style={styles.status}>
        {isReconnecting && <Tag icon="wifi-off" tone="warning" label={t('live.reconnecting')} />}
      </View>
      {comments?.length ? (
        <FlatList
          inverted
          data={comments}
          renderItem={({ item }) => <CommentRow comment={item} nowMs={nowMs} onMore={() => setPicked(item)} />}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      ) : (
        <Page>
          {comments ? (
            <Text tone="supporting" align="center">
              {t(session.state === 'ended' ? 'live.hadNoComments' : 'live.noComments')}
            </Text>
          ) : (
            <Skeleton skeleton={['control', 'control', 'control']} />
          )}
        </Page>
      )}
      {picked && (
        <ContentSheet
          target={{ kind: 'comment', path: commentPath(picked), authorId: picked.userId }}
          onDelete={(account) => actAs(account, () => removeDoc(commentPath(picked)))}
          onClose={() => setPicked(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center' },
  list: { paddingLeft: space.gutter, paddingRight: space.xs, paddingVertical: space.s },
});
