import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { Circle } from '@/core/community/circle';
import { communityPaths } from '@/core/community/paths';
import { MAX_TITLE_LENGTH } from '@/core/community/post';
import { formatWhole } from '@/core/common/format';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { useComposer, usePhotoAttacher } from '@/hooks/community/useComposer';
import { sendPost } from '@/stores/community/posts';
import type { Account } from '@/stores/user/session';
import { changePostDraft, discardPostDraft, postDraftKey } from '@/stores/community/postDrafts';
import { BackHeader, goBack } from '@/components/frame/Headers';
import { Page, Screen } from '@/components/frame/Screen';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/forms/Input';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { Tag, TagRow } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { toast } from '@/lib/common/toast';
import { DraftEvidence } from '../evidence/DraftEvidence';
import { Attachments } from '../images/Attachments';

export function PostComposer({ account, circle }: { account: Account; circle: Circle }): ReactElement {
  const { t } = useTranslation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const [key, parent] = [postDraftKey(account.uid, communityPaths.circle(circle.id)), `/circle/${circle.id}`];
  function showPosted(): void {
    toast(t('composer.posted'));
    router.dismissTo(parent);
  }
  const { draft, length, maxLength, isEmpty, restriction, error, isSending, write, send } = useComposer(
    key,
    'posts',
    (author, draftToSend) => sendPost(author, circle.id, draftToSend),
    showPosted,
  );
  const attacher = usePhotoAttacher(key, draft.photoIds.length);
  const discard = useWrite(() => discardPostDraft(key), {
    onDoneIfMounted() {
      toast(t('composer.discard.done'));
      goBack(parent);
    },
  });

  const header = (
    <BackHeader title={t('composer.title')} parent={parent}>
      {!isEmpty && (
        <IconButton icon="trash-2" label={t('composer.discard.action')} onPress={() => setIsDiscarding(true)} />
      )}
    </BackHeader>
  );
  const footer = (
    <SubmitButton
      icon="send"
      label={t('composer.post')}
      restriction={circle.isClosed ? t('writing.circleClosed') : restriction}
      error={error}
      isDisabled={isEmpty || attacher.isBusy}
      isBusy={isSending}
      onPress={send}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Page>
        <TagRow>
          <Tag icon="hash" tone="accent" label={circle.name} />
        </TagRow>
        <Input
          autoCorrect
          label={t('composer.postTitle')}
          placeholder={t('composer.postTitle')}
          value={draft.title ?? ''}
          onChangeText={(title) => changePostDraft(key, () => ({ title }))}
          readOnly={isSending}
          maxLength={MAX_TITLE_LENGTH}
        />
        <Input
          multiline
          autoCorrect
          label={t('composer.text')}
          placeholder={t('composer.hint')}
          value={draft.text}
          onChangeText={write}
          readOnly={isSending}
          isWrong={length > maxLength}
        />
        <Text kind="fine" tone={length > maxLength ? 'danger' : 'faint'} align="right">
          {formatWhole(length)} / {formatWhole(maxLength)}
        </Text>
        <Attachments draftKey={key} draft={draft} attacher={attacher} isDisabled={isSending} />
        {draft.evidence && (
          <DraftEvidence
            evidence={draft.evidence}
            onRemove={() => changePostDraft(key, () => ({ evidence: undefined }))}
          />
        )}
        <Text kind="note" tone="faint">
          {t('composer.kept')}
        </Text>
      </Page>
      {isDiscarding && (
        <ConfirmSheet
          title={t('composer.discard.title')}
          body={t('composer.discard.body')}
          confirmLabel={t('composer.discard.action')}
          isBusy={discard.isBusy}
          onConfirm={discard.run}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Screen>
  );
}
