import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Button, ButtonRow } from './Button';
import { ErrorText } from './forms/Field';
import { Sheet } from '../onDemand';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  body: string;
  confirmLabel: string;
  /** Why the confirmed action did not happen. */
  error?: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  error,
  isBusy,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="supporting">{body}</Text>
      <ErrorText>{error}</ErrorText>
      <ButtonRow>
        <Button look="outlined" label={t('common.cancel')} onPress={onClose} />
        <Button look="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      </ButtonRow>
    </Sheet>
  );
}
