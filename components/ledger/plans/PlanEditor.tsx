import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useAccountScope } from '@/hooks/ledger/useAccountScope';
import { usePlanForm } from '@/hooks/ledger/usePlanForm';
import type { Trades } from '@/hooks/ledger/useTrades';
import { LeaveSheet } from '../../frame/LeaveSheet';
import { Page } from '../../frame/Screen';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { IconButton } from '../../ui/IconButton';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { toast } from '@/lib/common/toast';
import { LedgerScreen } from '../LedgerScreen';
import { PlanFields } from './PlanFields';

export function PlanEditor({ ledger, planId }: { ledger: Trades; planId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { accountId } = useAccountScope();
  const current = ledger.plans.find(({ id }) => id === planId);
  // A delete on another device must not empty the form.
  const [opened] = useState(current);
  const existing = current ?? opened;
  const [isDeleting, setIsDeleting] = useState(false);
  const form = usePlanForm(ledger, existing, (outcome, planAccountId) => {
    setIsDeleting(false);
    toast(t(`plans.${outcome}`));
    router.dismissTo({ pathname: '/ledger/plans', params: { account: accountId && planAccountId } });
  });
  const { guard, removal } = form;
  return (
    <LedgerScreen
      title={t(existing ? 'plans.edit' : 'plans.add')}
      parent="/ledger/plans"
      action={existing && <IconButton icon="trash-2" label={t('plans.delete')} onPress={() => setIsDeleting(true)} />}
      footer={<SubmitButton error={form.error} label={t('plans.save')} isBusy={form.isBusy} onPress={form.submit} />}
    >
      <Page>
        <PlanFields form={form} isNew={!existing} />
      </Page>
      <LeaveSheet guard={guard} />
      {isDeleting && existing && (
        <ConfirmSheet
          title={t('plans.deleteQuestion')}
          body={t('plans.deleteBody')}
          confirmLabel={t('common.delete')}
          error={removal.errorText}
          isBusy={removal.isBusy}
          onConfirm={() => removal.run(existing)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </LedgerScreen>
  );
}
