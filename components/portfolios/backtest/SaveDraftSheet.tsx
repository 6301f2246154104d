import { router } from 'expo-router';
import { useFormik } from 'formik';
import { useState, type ReactElement } from 'react';
import type { BacktestRequest } from '@/core/portfolios/backtest/backtest';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { useWriteRestriction } from '@/hooks/community/useWriteRestriction';
import { newId } from '@/lib/common/ids';
import { saveDraft } from '@/lib/portfolios/drafts';
import { changePortfolios } from '@/stores/portfolios/portfolios';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { DraftNameField } from '../editors/Fields';
import { Sheet } from '@/components/onDemand';
import { toast } from '@/lib/common/toast';

interface SaveDraftSheetProps {
  request: BacktestRequest;
  onClose: () => void;
}

export function SaveDraftSheet({ request, onClose }: SaveDraftSheetProps): ReactElement {
  const { t } = useTranslation();
  const restriction = useWriteRestriction();
  const [id] = useState(newId);
  const saving = useWrite(
    (account, name: string) => changePortfolios(account, () => saveDraft({ id, ownerId: account.uid, name }, request)),
    {
      showsError: true,
      onDone: () => toast(t('drafts.saved')),
      onDoneIfMounted() {
        onClose();
        router.dismissTo('/portfolios?list=mine');
      },
    },
  );
  const formik = useFormik({
    initialValues: { name: '' },
    validate: ({ name }) => (name.trim() === '' ? { name: t('drafts.nameMissing') } : {}),
    onSubmit: ({ name }) => saving.run(name.trim()),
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
      <SubmitButton
        label={t('drafts.save')}
        restriction={restriction?.cause === 'banned' ? restriction.text : undefined}
        error={saving.errorText}
        isBusy={saving.isBusy}
        onPress={save}
      />
    </Sheet>
  );
}
