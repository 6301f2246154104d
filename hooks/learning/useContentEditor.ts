import { useState } from 'react';
import { EDIT_CONTENT, EDIT_ERROR_REASONS, isValid, type Edit, type FieldErrors } from '@/core/learning/edits';
import { callServer } from '@/lib/common/firebase/calls';
import { serverReasonOf } from '@/lib/common/errors';
import { refreshShownData } from '@/lib/common/queries';
import { actAs, useSession } from '@/stores/user/session';
import { changePostDraft, discardPostDraft, postDraftKey, usePostDrafts } from '@/stores/community/postDrafts';
import { newId } from '@/lib/common/ids';
import { useTranslation } from '../common/useTranslation';
import { useWrite } from '../common/useWrite';

export interface ContentEdit {
  send: (edit: Edit) => void;
  isBusy: boolean;
  errorText: string | undefined;
  /** The last save was rejected because someone else had saved first. */
  hasConflict: boolean;
}

export function useContentEdit(onDone?: (edit: Edit) => void): ContentEdit {
  const { t } = useTranslation();
  const { run, isBusy, error, errorText } = useWrite(
    async (account, edit: Edit) => {
      await actAs(account, () => callServer(EDIT_CONTENT, edit));
      onDone?.(edit);
      // A list stays busy until it shows the new order.
      await refreshShownData();
    },
    { showsError: true },
  );
  const reason = EDIT_ERROR_REASONS.find((each) => each === serverReasonOf(error));
  return {
    send: run,
    isBusy,
    errorText: reason ? t(`editor.serverError.${reason}`) : errorText,
    hasConflict: reason === 'changedMeanwhile',
  };
}

interface Draft<Entry> {
  id: string;
  seenRevision: number | null;
  entry: Entry;
}

export interface EditorConfig<Entry, Fields> {
  /** The collection that it is saved in. */
  folder: string;
  stored: { id: string; revision: number } | null;
  initial: Entry;
  fieldsOf: (entry: Entry) => Fields;
  errorsOf: (fields: Fields) => FieldErrors<Fields>;
  editOf: (save: { id: string; seenRevision: number | null; fields: Fields }) => Edit;
}

export interface ContentForm<Entry, Fields> {
  id: string;
  entry: Entry;
  fields: Fields;
  isDirty: boolean;
  /** It opened with what was typed earlier and never saved. */
  isResumed: boolean;
  isSaving: boolean;
  error: string | undefined;
  errorOf: (field: keyof Fields) => string | undefined;
  change: (typed: Partial<Entry>) => void;
  save: () => void;
  discard: () => void;
}

/** A staff form. What is typed is stored on the device until it is saved or discarded. */
export function useContentForm<Entry, Fields>(
  config: EditorConfig<Entry, Fields>,
  onSaved: (id: string) => void,
): ContentForm<Entry, Fields> {
  const { t } = useTranslation();
  const uid = useSession((session) => session.account?.uid ?? '');
  const key = postDraftKey(uid, `editor/${config.folder}/${config.stored?.id ?? ''}`);
  const [{ initial, kept: savedDraft }] = useState(() => ({
    initial: config.initial,
    kept: usePostDrafts.getState()[key]?.text,
  }));
  const [draft, setDraft] = useState((): Draft<Entry> =>
    savedDraft
      ? (JSON.parse(savedDraft) as Draft<Entry>)
      : { id: config.stored?.id ?? newId(), seenRevision: config.stored?.revision ?? 0, entry: initial },
  );
  const [hasTried, setHasTried] = useState(false);
  const saving = useContentEdit((edit) => onSaved(edit.id));
  const discard = useWrite(() => discardPostDraft(key));

  const { id, entry } = draft;
  const fields = config.fieldsOf(entry);
  const errors = config.errorsOf(fields);
  return {
    id,
    entry,
    fields,
    isDirty: JSON.stringify(entry) !== JSON.stringify(initial),
    isResumed: savedDraft !== undefined,
    isSaving: saving.isBusy,
    error: hasTried && !isValid(errors) ? t('error.checkFields') : saving.errorText,
    errorOf(field) {
      const error = errors[field];
      return error && (hasTried || error.kind === 'tooLong')
        ? t(`editor.error.${error.kind}`, { maxLength: 0, ...error })
        : undefined;
    },
    change(typed) {
      // What is typed during a save would be thrown away with the draft.
      if (saving.isBusy) return;
      const changed = { ...draft, entry: { ...entry, ...typed } };
      setDraft(changed);
      changePostDraft(key, () => ({ text: JSON.stringify(changed) }));
    },
    save() {
      setHasTried(true);
      if (isValid(errors))
        saving.send(config.editOf({ id, fields, seenRevision: saving.hasConflict ? null : draft.seenRevision }));
    },
    discard: discard.run,
  };
}
