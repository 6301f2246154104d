import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { sessionPath, type LiveSession } from '@/core/learning/session';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useComposer } from '@/hooks/community/useComposer';
import { sendComment } from '@/stores/learning/comments';
import { useSession, type Account } from '@/stores/user/session';
import { postDraftKey } from '@/stores/community/postDrafts';
import { Button } from '../../ui/Button';
import { SendBar } from '@/components/ui/forms/SendBar';
import { Text } from '../../ui/Text';

function Composer({ account, sessionId }: { account: Account; sessionId: string }): ReactElement {
  const { t } = useTranslation();
  const key = postDraftKey(account.uid, sessionPath(sessionId));
  const composer = useComposer(key, 'comments', (author, draft) => sendComment(author, sessionId, draft));
  return (
    <SendBar
      {...composer}
      label={t('live.write')}
      sendLabel={t('live.send')}
      text={composer.draft.text}
      onChange={composer.write}
      onSend={composer.send}
    />
  );
}

export function CommentBar({ session }: { session: LiveSession<number> }): ReactElement {
  const { t } = useTranslation();
  const account = useSession((signedIn) => signedIn.account);
  if (session.state === 'ended') {
    return (
      <Text kind="note" tone="supporting" align="center">
        {t('live.commentsClosed')}
      </Text>
    );
  }
  if (account) return <Composer account={account} sessionId={session.id} />;
  return (
    <Button look="outlined" icon="log-in" label={t('live.signInToComment')} onPress={() => router.push('/sign-in')} />
  );
}
