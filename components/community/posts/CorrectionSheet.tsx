import { useState, type ReactElement } from 'react';
import { MAX_CORRECTION_LENGTH } from '@/core/community/post';
import { singleLine } from '@/core/community/text';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { useWriteRestriction } from '@/hooks/community/useWriteRestriction';
import { toast } from '@/lib/common/toast';
import { addCorrection } from '@/stores/community/posts';
import { Sheet } from '@/components/onDemand';
import { TextField } from '@/components/ui/forms/Input';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';

export function CorrectionSheet({ postId, onClose }: { postId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const restriction = useWriteRestriction();
  const adding = useWrite((account) => addCorrection(account, postId, singleLine(text)), {
    showsError: true,
    onDone() {
      onClose();
      toast(t('correction.done'));
    },
  });
  return (
    <Sheet title={t('correction.add')} onClose={onClose}>
      <TextField
        inSheet
        multiline
        autoCorrect
        label={t('correction.label')}
        hint={t('correction.hint')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_CORRECTION_LENGTH}
      />
      <SubmitButton
        label={t('correction.send')}
        restriction={restriction?.text}
        error={adding.errorText}
        isDisabled={text.trim() === ''}
        isBusy={adding.isBusy}
        onPress={adding.run}
      />
    </Sheet>
  );
}
