import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { removed } from '@/core/ledger/sync/merge';
import type { RegularPlan } from '@/core/ledger/plans/plan';
import { useCollectionWrite } from '@/hooks/ledger/useCollectionWrite';
import { useLeaveGuard } from '@/hooks/common/useLeaveGuard';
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
  // The plan as it was when the form opened, so that a sync never pulls the form away.
  const [existing] = useState(() => ledger.plans.find(({ id }) => id === planId));
  const form = usePlanForm(ledger, existing);
  const guard = useLeaveGuard(form.isDirty);
  const [isDeleting, setIsDeleting] = useState(false);
  const write = useCollectionWrite();
  const removal = useMutation({
    mutationFn: (plan: RegularPlan) => write('plans', [removed(plan)]),
    onSuccess: (refusal) => refusal ?? finish(t('plans.deleted')),
  });

  function finish(news: string): void {
    guard.release();
    setIsDeleting(false);
    toast(news);
    router.dismissTo('/ledger/plans');
  }
  const save = (): void => void form.submit().then((isSaved) => isSaved && finish(t('plans.saved')));
  return (
    <LedgerScreen
      title={t(existing ? 'plans.edit' : 'plans.add')}
      parent="/ledger/plans"
      action={existing && <IconButton icon="trash-2" label={t('plans.delete')} onPress={() => setIsDeleting(true)} />}
      footer={<SubmitButton error={form.refusal} label={t('plans.save')} isBusy={form.isBusy} onPress={save} />}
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
          error={removal.data?.text}
          onConfirm={() => removal.mutate(existing)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </LedgerScreen>
  );
}
