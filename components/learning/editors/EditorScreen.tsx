import { router, type Href } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useContentForm, type ContentForm, type EditorConfig } from '@/hooks/learning/useContentEditor';
import { useLeaveGuard } from '@/hooks/common/useLeaveGuard';
import { useTranslation } from '@/hooks/common/useTranslation';
import { BackHeader, goBack } from '../../frame/Headers';
import { LeaveSheet } from '../../frame/LeaveSheet';
import { Page, Screen } from '../../frame/Screen';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { Choice } from '@/components/ui/forms/Choice';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { toast } from '@/lib/common/toast';
import { ConfirmEditSheet, type ConfirmedEdit } from './ConfirmEditSheet';

interface EditorScreenProps<Entry, Fields> {
  title: string;
  parent: Href;
  config: EditorConfig<Entry, Fields>;
  /** Null for something new. */
  deletion: ConfirmedEdit | null;
  /** Where a save leads, if not back. */
  nextOf?: (id: string) => Href;
  preview: (form: ContentForm<Entry, Fields>) => ReactNode;
  children: (form: ContentForm<Entry, Fields>) => ReactNode;
}

const VIEWS = ['edit', 'preview'] as const;

export function EditorScreen<Entry extends { isPublished: boolean }, Fields>({
  title,
  parent,
  config,
  deletion,
  nextOf,
  preview,
  children,
}: EditorScreenProps<Entry, Fields>): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('edit');
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useContentForm(config, (id) => finish(id));
  const guard = useLeaveGuard(form.isDirty, form.discard);

  function finish(savedId?: string): void {
    guard.release();
    if (savedId) toast(t('editor.saved'));
    if (savedId && nextOf) router.replace(nextOf(savedId));
    else if (savedId) goBack(parent);
    else router.dismissTo(parent);
  }

  function save(): void {
    setView('edit');
    form.save();
  }

  const header = (
    <>
      <BackHeader title={title} parent={parent}>
        {deletion && <IconButton icon="trash-2" label={t('common.delete')} onPress={() => setIsDeleting(true)} />}
      </BackHeader>
      <Choice label={title} options={VIEWS} labelOf={(each) => t(`editor.${each}`)} value={view} onChange={setView} />
    </>
  );
  const { isPublished } = form.entry;
  const footer = (
    <SubmitButton
      label={t(isPublished ? 'editor.publish' : 'editor.saveDraft')}
      error={form.error}
      isBusy={form.isSaving}
      onPress={save}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Page key={view}>
        {view === 'preview' ? (
          preview(form)
        ) : (
          <>
            {form.isResumed && form.isDirty && <Notice tone="information" text={t('editor.resumed')} />}
            {children(form)}
            <CheckRow
              label={t('editor.isPublished')}
              isChecked={isPublished}
              onChange={(isOn) => form.change({ ...form.entry, isPublished: isOn })}
            />
          </>
        )}
      </Page>
      <LeaveSheet guard={guard} />
      {deletion && isDeleting && (
        <ConfirmEditSheet edit={deletion} onDone={finish} onClose={() => setIsDeleting(false)} />
      )}
    </Screen>
  );
}
