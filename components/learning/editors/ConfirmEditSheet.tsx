import type { ReactElement } from 'react';
import type { Edit } from '@/core/learning/edits';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useContentEdit } from '@/hooks/learning/useContentEditor';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { toast } from '@/lib/common/toast';

export type ConfirmedEdit = Exclude<Edit, { action: `save${string}` | 'moveLesson' }>;

interface ConfirmEditSheetProps {
  edit: ConfirmedEdit;
  onDone?: () => void;
  onClose: () => void;
}

export function ConfirmEditSheet({ edit, onDone, onClose }: ConfirmEditSheetProps): ReactElement {
  const { t } = useTranslation();
  const textKey = `editor.${edit.action}` as const;
  const { send, isBusy, errorText } = useContentEdit(() => {
    onClose();
    toast(t(`${textKey}.done`));
    onDone?.();
  });
  return (
    <ConfirmSheet
      title={t(`${textKey}.title`)}
      body={t(`${textKey}.body`)}
      confirmLabel={t(`${textKey}.action`)}
      error={errorText}
      isBusy={isBusy}
      onConfirm={() => send(edit)}
      onClose={onClose}
    />
  );
}
