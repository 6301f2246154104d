import { useState, type ReactElement } from 'react';
import { MAX_REPORT_NOTE_LENGTH, REPORT_REASONS, type ReportReason, type ReportTarget } from '@/core/community/report';
import { useWriteRestriction } from '@/hooks/community/useWriteRestriction';
import { sendReport } from '@/stores/community/people';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { Sheet } from '../onDemand';
import { ChoiceField } from '../ui/forms/Choice';
import { TextField } from '../ui/forms/Input';
import { SubmitButton } from '../ui/forms/SubmitButton';
import { toast } from '@/lib/common/toast';

export function ReportSheet({ target, onClose }: { target: ReportTarget; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [reason, setReason] = useState<ReportReason>('spam');
  const [note, setNote] = useState('');
  const restriction = useWriteRestriction('reports');
  const report = useWrite((account) => sendReport(account, target.path, { reason, note: note.trim() }), {
    showsError: true,
    onDone(isNew) {
      onClose();
      toast(t(isNew ? 'report.sent' : 'report.sentBefore'));
    },
  });
  return (
    <Sheet title={t('report.action')} onClose={onClose}>
      <ChoiceField
        look="wrapped"
        label={t('report.why')}
        options={REPORT_REASONS}
        labelOf={(option) => t(`report.reason.${option}`)}
        value={reason}
        onChange={setReason}
      />
      <TextField
        inSheet
        label={t('report.note')}
        hint={t('report.anonymous')}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_REPORT_NOTE_LENGTH}
      />
      <SubmitButton
        label={t('report.send')}
        restriction={restriction?.text}
        error={report.errorText}
        isBusy={report.isBusy}
        onPress={report.run}
      />
    </Sheet>
  );
}
