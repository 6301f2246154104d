import { router } from 'expo-router';
import { useFormik } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BacktestRequest } from '@/core/portfolio/backtest';
import { PORTFOLIO_NAME_MAX_LENGTH } from '@/core/portfolio/portfolio';
import { addDraft } from '@/hooks/useDrafts';
import { failureOf } from '@/lib/failures';
import { newId } from '@/lib/ids';
import type { Account } from '@/stores/session';
import { Button } from '../ui/Button';
import { TextField } from '../ui/Input';
import { Sheet } from '../onDemand';
import { toast } from '../ui/Toasts';

interface SaveDraftSheetProps {
  account: Account;
  request: BacktestRequest;
  onClose: () => void;
}

export function SaveDraftSheet({ account, request, onClose }: SaveDraftSheetProps): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const formik = useFormik({
    initialValues: { name: '' },
    validate: ({ name }) => (name.trim() === '' ? { name: t('drafts.nameMissing') } : {}),
    async onSubmit({ name }, { setErrors }) {
      try {
        await addDraft(account, { id, name: name.trim() }, request);
        onClose();
        toast(t('drafts.saved'));
        router.dismissTo('/drafts');
      } catch (error) {
        setErrors({ name: t(`failure.${failureOf(error)}`) });
      }
    },
  });
  const save = (): void => void formik.submitForm();
  return (
    <Sheet title={t('backtest.saveDraft')} onClose={onClose}>
      <TextField
        inSheet
        label={t('drafts.name')}
        placeholder={t('drafts.nameExample')}
        hint={t('drafts.private')}
        error={formik.submitCount > 0 ? formik.errors.name : undefined}
        value={formik.values.name}
        onChangeText={formik.handleChange('name')}
        onSubmitEditing={save}
        maxLength={PORTFOLIO_NAME_MAX_LENGTH}
      />
      <Button label={t('drafts.save')} isBusy={formik.isSubmitting} onPress={save} />
    </Sheet>
  );
}
