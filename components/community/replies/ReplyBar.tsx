import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { communityPaths } from '@/core/community/paths';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useComposer } from '@/hooks/community/useComposer';
import { changePostDraft, postDraftKey } from '@/stores/community/postDrafts';
import { sendReply } from '@/stores/community/replies';
import type { Account } from '@/stores/user/session';
import { SendBar } from '@/components/ui/forms/SendBar';
import { IconButton } from '@/components/ui/IconButton';
import { AnsweringLine } from './AnsweringLine';

interface ReplyBarProps {
  account: Account;
  postId: string;
  /** A reply to the post itself was sent. */
  onNewThread: () => void;
}

export function ReplyBar({ account, postId, onNewThread }: ReplyBarProps): ReactElement {
  const { t } = useTranslation();
  const key = postDraftKey(account.uid, communityPaths.post(postId));
  const { draft, restriction, error, isSending, write, send } = useComposer(key, 'replies', async (author, sent) => {
    await sendReply(author, postId, sent);
    if (!sent.answering) onNewThread();
  });
  return (
    <>
      {draft.answering && (
        <View style={styles.answering}>
          <AnsweringLine uid={draft.answering.authorId} />
          <IconButton
            look="plain"
            icon="x"
            label={t('reply.stopAnswering')}
            onPress={() => changePostDraft(key, () => ({ answering: undefined }))}
          />
        </View>
      )}
      <SendBar
        focusKey={draft.answering?.id}
        label={t('reply.write')}
        sendLabel={t('reply.send')}
        text={draft.text}
        restriction={restriction}
        error={error}
        isSending={isSending}
        onChange={write}
        onSend={send}
      />
    </>
  );
}

const styles = StyleSheet.create({
  answering: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginVertical: -space.m },
});
