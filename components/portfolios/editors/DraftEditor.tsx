import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Portfolio } from '@/core/portfolios/portfolio';
import { useMixForm } from '@/hooks/portfolios/useMixForm';
import { useWriteRestriction } from '@/hooks/community/useWriteRestriction';
import { editDraft } from '@/lib/portfolios/drafts';
import { changePortfolios } from '@/stores/portfolios/portfolios';
import { goBack } from '@/components/frame/Headers';
import { Page, Screen } from '@/components/frame/Screen';
import { useWrite } from '@/hooks/common/useWrite';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { toast } from '@/lib/common/toast';
import { DraftNameField } from './Fields';
import { MixFields, type EditorProps } from './MixScreen';

export function DraftEditor({ portfolio, header }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const restriction = useWriteRestriction();
  const saving = useWrite(
    (account, edit: Pick<Portfolio<never>, 'name' | 'target'>) =>
      changePortfolios(account, () => editDraft(portfolio, edit)),
    { showsError: true, onDone: finish, onDoneIfMounted: () => goBack('/portfolios') },
  );
  const form = useMixForm(portfolio, portfolio.name, (target, name) => name !== '' && saving.run({ name, target }));
  const nameError = form.hasTried && form.text.trim() === '' ? t('drafts.nameMissing') : undefined;

  function finish(): void {
    form.guard.release();
    toast(t('drafts.saved'));
  }

  const footer = (
    <SubmitButton
      label={t('drafts.save')}
      restriction={restriction?.text}
      error={nameError ? t('error.checkFields') : (form.error ?? saving.errorText)}
      isBusy={saving.isBusy}
      onPress={form.submit}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Page>
        <DraftNameField error={nameError} value={form.text} onChangeText={(text) => form.change({ text })} />
        <MixFields form={form} />
      </Page>
    </Screen>
  );
}
