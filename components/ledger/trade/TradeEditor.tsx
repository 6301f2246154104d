import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatUnits } from '@/core/common/format';
import type { LedgerTrade } from '@/core/ledger/model/trade';
import { expectedUnitsE2, type TradeEntry } from '@/core/ledger/model/tradeEntry';
import { useLeaveGuard } from '@/hooks/common/useLeaveGuard';
import { useTradeForm } from '@/hooks/ledger/useTradeForm';
import { discardTradeDraft } from '@/stores/ledger/tradeDraft';
import { askToSignIn } from '@/components/user/account/askToSignIn';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorText } from '@/components/ui/forms/Field';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/lib/common/toast';
import { DeleteTradeButton } from './DeleteTradeButton';
import { TradeFields } from './TradeFields';
import { TradeSummary } from './TradeSummary';

export function TradeEditor({ initial, existing }: { initial: TradeEntry; existing?: LedgerTrade }): ReactElement {
  const { t } = useTranslation();
  const source = useTradeForm({
    initial,
    existing,
    onGuest: askToSignIn,
    onSaved: (trade) => finish(t('trade.saved'), trade),
  });
  const form = source.data;
  const guard = useLeaveGuard(form.isDirty);
  const doubtedE2 = form.terms && expectedUnitsE2(form.terms);

  function finish(news: string, { fundCode }: LedgerTrade): void {
    discardTradeDraft();
    guard.release();
    toast(news);
    router.dismissTo(`/ledger/${fundCode}`);
  }

  function discard(): void {
    discardTradeDraft();
    guard.leave();
  }

  const header = (
    <BackHeader title={t(existing ? 'trade.editTitle' : 'trade.addTitle')} parent="/ledger">
      {existing && <DeleteTradeButton trade={existing} onDeleted={() => finish(t('trade.deleted'), existing)} />}
    </BackHeader>
  );
  const footer = (
    <>
      {form.terms && <TradeSummary terms={form.terms} />}
      <ErrorText>{form.refusal}</ErrorText>
      <Button label={t('trade.save')} isBusy={form.isSaving || source.isLoading} onPress={form.submit} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <DataFrame source={source}>
        {() => (
          <>
            <TradeFields form={form} />
            {doubtedE2 !== null && (
              <Notice tone="warning" text={t('trade.unitsDoubt', { units: formatUnits(doubtedE2) })} />
            )}
          </>
        )}
      </DataFrame>
      {guard.isAsking && (
        <ConfirmSheet
          title={t('trade.discard.title')}
          body={t('trade.discard.body')}
          confirmLabel={t('trade.discard.action')}
          onConfirm={discard}
          onClose={guard.stay}
        />
      )}
    </Screen>
  );
}
