import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader, goBack } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorText } from '@/components/ui/forms/Field';
import { Notice } from '@/components/ui/Notice';
import { isSameVersion, savedVersion } from '@/core/ledger/sync/merge';
import { useLeaveGuard } from '@/hooks/common/useLeaveGuard';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useTradeForm } from '@/hooks/ledger/useTradeForm';
import type { TradeToEdit } from '@/hooks/ledger/useTradeToEdit';
import { toast } from '@/lib/common/toast';
import { tradeText } from '@/locales/text/trades';
import { discardTradeDraft } from '@/stores/ledger/tradeDraft';
import { DeleteTradeButton } from './DeleteTradeButton';
import { TradeFields } from './TradeFields';
import { TradeSummary } from './TradeSummary';

export function TradeEditor({ trades, entries, state }: TradeToEdit): ReactElement {
  const { t } = useTranslation();
  const [opened] = useState({ trades, state });
  const [isClosing, setIsClosing] = useState(false);
  const source = useTradeForm({
    initial: entries,
    existing: trades,
    onSaved: ([saved]) => finish(t('trade.saved'), saved.fundCode),
  });
  const form = source.data;
  const guard = useLeaveGuard(form.isDirty);
  const currency = form.legs[0].market?.fund.terms.currency;
  const isOpen = !isClosing && !form.isSaving;
  const hasChanged = opened.trades.some(
    (trade, place) => !trades[place] || !isSameVersion(savedVersion(trade), savedVersion(trades[place])),
  );

  function finish(message: string, fundCode: string): void {
    setIsClosing(true);
    discardTradeDraft();
    guard.release();
    toast(message);
    if (opened.state === 'instalment') goBack('/ledger/plans');
    else router.dismissTo(`/ledger/${fundCode}`);
  }

  function discard(): void {
    discardTradeDraft();
    guard.leave();
  }

  const header = (
    <BackHeader title={t(`trade.title.${opened.state}`)} parent="/ledger">
      {state === 'stored' && (
        <DeleteTradeButton
          trades={trades}
          currency={currency}
          onDeleted={() => finish(t('trade.deleted'), trades[0].fundCode)}
        />
      )}
    </BackHeader>
  );
  const footer = (
    <>
      <TradeSummary legs={form.legs} />
      <ErrorText>{form.error}</ErrorText>
      <Button label={t('trade.save')} isBusy={form.isSaving || source.isLoading} onPress={form.submit} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <DataFrame source={source}>
        {() => (
          <>
            {isOpen && state === 'deleted' && <Notice tone="warning" text={t('sync.deletedElsewhere')} />}
            {isOpen && hasChanged && (
              <Notice
                tone="warning"
                text={t('sync.changedElsewhere', {
                  now: trades.map((trade) => tradeText(t, trade, currency)).join('; '),
                })}
              />
            )}
            <TradeFields form={form} />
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
