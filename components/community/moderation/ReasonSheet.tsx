import { useState, type ReactElement, type ReactNode } from 'react';
import type { CommandOf } from '@/core/community/moderation';
import { MAX_REPORT_NOTE_LENGTH } from '@/core/community/report';
import { Sheet } from '@/components/onDemand';
import { TextField } from '@/components/ui/forms/Input';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useModerationCommand } from './useModerationCommand';

type WithoutReason<Each> = Each extends unknown ? Omit<Each, 'reason'> : never;

export type CommandWithoutReason = WithoutReason<CommandOf<'reason'>>;

interface ReasonSheetProps {
  command: CommandWithoutReason;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks a moderator for the reason, and then sends the command. */
export function ReasonSheet({ command, onClose, children }: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const { run, isBusy, errorText } = useModerationCommand(onClose);
  const title = t(`staff.action.${command.action}`);
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <TextField
        inSheet
        label={t('staff.reason')}
        hint={t('staff.reasonHint')}
        value={reason}
        onChangeText={setReason}
        maxLength={MAX_REPORT_NOTE_LENGTH}
      />
      <SubmitButton
        look="danger"
        label={title}
        error={errorText}
        isDisabled={reason.trim() === ''}
        isBusy={isBusy}
        onPress={() => run({ ...command, reason })}
      />
    </Sheet>
  );
}
