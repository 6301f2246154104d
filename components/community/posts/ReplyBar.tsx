import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { communityPaths } from '@/core/community/paths';
import { useComposer } from '@/hooks/community/useComposer';
import { sendReply } from '@/stores/community/posts';
import type { Account } from '@/stores/user/session';
import { postDraftKey } from '@/stores/community/postDrafts';
import { SendBar } from '@/components/ui/forms/SendBar';

export function ReplyBar({ account, postId }: { account: Account; postId: string }): ReactElement {
  const { t } = useTranslation();
  const key = postDraftKey(account.uid, communityPaths.post(postId));
  const { draft, restriction, error, isSending, write, send } = useComposer(key, 'replies', (author, draftToSend) =>
    sendReply(author, postId, draftToSend),
  );
  return (
    <SendBar
      label={t('reply.write')}
      sendLabel={t('reply.send')}
      text={draft.text}
      restriction={restriction}
      error={error}
      isSending={isSending}
      onChange={write}
      onSend={send}
    />
  );
}
