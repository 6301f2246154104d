import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { DcaPlan } from '@/core/portfolios/dca/dca';
import type { DcaEntry } from '@/core/portfolios/dca/dcaEntry';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { toast } from '@/lib/common/toast';
import { startPlan } from '@/stores/ledger/startPlan';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { FinePrint } from '@/components/ui/Text';

export function StartPlanButton({
  entry,
  plan: { amountFen, every },
}: {
  entry: DcaEntry;
  plan: DcaPlan;
}): ReactElement {
  const { t } = useTranslation();
  const { run, isBusy, errorText } = useWrite(
    (account) => startPlan(account, { fundCode: entry.fund, amount: amountFen, every }),
    {
      showsError: true,
      onDone: (isNew) => toast(t(isNew ? 'dca.start.done' : 'dca.start.exists')),
      onDoneIfMounted: () => router.push('/ledger/plans'),
    },
  );
  return (
    <>
      {entry.by === 'valuation' && <FinePrint align="center">{t('dca.start.fixedAmount')}</FinePrint>}
      <SubmitButton icon="repeat" label={t('dca.start.action')} error={errorText} isBusy={isBusy} onPress={run} />
    </>
  );
}
