import { router } from 'expo-router';
import { useFormik } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BacktestRequest } from '@/core/portfolios/backtest/backtest';
import { errorKindOf } from '@/lib/common/errors';
import { newId } from '@/lib/common/ids';
import { saveDraft } from '@/lib/portfolios/drafts';
import { changePortfolios } from '@/stores/portfolios/portfolios';
import type { Account } from '@/stores/user/session';
import { Button } from '@/components/ui/Button';
import { DraftNameField } from '../editors/Fields';
import { Sheet } from '@/components/onDemand';
import { toast } from '@/lib/common/toast';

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
        await changePortfolios(account, () => saveDraft({ id, ownerId: account.uid, name: name.trim() }, request));
        onClose();
        toast(t('drafts.saved'));
        router.dismissTo('/portfolios?list=mine');
      } catch (error) {
        setErrors({ name: t(`errorKind.${errorKindOf(error)}`) });
      }
    },
  });
  const save = (): void => void formik.submitForm();
  return (
    <Sheet title={t('backtest.saveDraft')} onClose={onClose}>
      <DraftNameField
        inSheet
        error={formik.submitCount > 0 ? formik.errors.name : undefined}
        value={formik.values.name}
        onChangeText={formik.handleChange('name')}
        onSubmitEditing={save}
      />
      <Button label={t('drafts.save')} isBusy={formik.isSubmitting} onPress={save} />
    </Sheet>
  );
}
