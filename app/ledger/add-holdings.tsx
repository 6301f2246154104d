import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { LeaveSheet } from '@/components/frame/LeaveSheet';
import { Screen } from '@/components/frame/Screen';
import { AddHoldingsFields } from '@/components/ledger/moveIn/AddHoldingsFields';
import { AddHoldingsFooter } from '@/components/ledger/moveIn/AddHoldingsFooter';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useAddHoldings } from '@/hooks/ledger/moveIn/useAddHoldings';
import { toast } from '@/lib/common/toast';

export default function AddHoldingsRoute(): ReactElement {
  const { t } = useTranslation();
  const source = useAddHoldings((count) => {
    toast(t('addHoldings.saved', { count }));
    router.dismissTo('/ledger');
  });
  const form = source.data;
  return (
    <Screen
      header={<BackHeader title={t('addHoldings.title')} parent="/ledger" />}
      footer={form.rows.length > 0 && <AddHoldingsFooter form={form} />}
    >
      <DataFrame source={source}>{() => <AddHoldingsFields form={form} />}</DataFrame>
      <LeaveSheet guard={form.guard} />
    </Screen>
  );
}
