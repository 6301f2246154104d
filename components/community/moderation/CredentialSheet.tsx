import { useState, type ReactElement } from 'react';
import type { CommandOf } from '@/core/community/moderation';
import { MAX_CREDENTIAL_LENGTH } from '@/core/user/user';
import { Sheet } from '@/components/onDemand';
import { TextField } from '@/components/ui/forms/Input';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useModerationCommand } from './useModerationCommand';

/** Asks a moderator what they checked, which the planner's profile then shows. */
export function CredentialSheet({
  command,
  onClose,
}: {
  command: CommandOf<'credential'>;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [credential, setCredential] = useState(command.credential);
  const { run, isBusy, errorText } = useModerationCommand(onClose);
  const title = t(`staff.action.${command.action}`);
  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        inSheet
        label={t('staff.planners.credential')}
        hint={t('staff.planners.credentialHint')}
        value={credential}
        onChangeText={setCredential}
        maxLength={MAX_CREDENTIAL_LENGTH}
      />
      <SubmitButton
        label={title}
        error={errorText}
        isDisabled={credential.trim() === ''}
        isBusy={isBusy}
        onPress={() => run({ ...command, credential })}
      />
    </Sheet>
  );
}
