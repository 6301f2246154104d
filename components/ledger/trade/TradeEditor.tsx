import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DataFrame } from '@/components/frame/DataFrame';
import { Frozen } from '@/components/frame/Frozen';
import { BackHeader, goBack } from '@/components/frame/Headers';
import { LeaveSheet } from '@/components/frame/LeaveSheet';
import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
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
  const [isDeleted, setIsDeleted] = useState(false);
  const source = useTradeForm({
    initial: entries,
    existing: trades,
    onSaved: ([saved]) => finish(t('trade.saved'), saved.fundCode),
  });
  const form = source.data;
  const guard = useLeaveGuard(form.isDirty, discardTradeDraft);
  const currency = form.legs[0].market?.fund.terms.currency;
  const hasChanged = opened.trades.some(
    (trade, place) => !trades[place] || !isSameVersion(savedVersion(trade), savedVersion(trades[place])),
  );

  function finish(message: string, fundCode: string): void {
    guard.release();
    toast(message);
    if (opened.state === 'instalment') goBack('/ledger/plans');
    else router.dismissTo(`/ledger/${fundCode}`);
  }

  const header = (
    <BackHeader title={t(`trade.title.${opened.state}`)} parent="/ledger">
      {state === 'stored' && (
        <DeleteTradeButton
          trades={trades}
          currency={currency}
          onDeleted={() => {
            setIsDeleted(true);
            finish(t('trade.deleted'), trades[0].fundCode);
          }}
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
      {/* Saving changes the ledger, which the closing form need not show. */}
      <Frozen isFrozen={isDeleted || form.isSaving}>
        <DataFrame source={source}>
          {() => (
            <>
              {state === 'deleted' && <Notice tone="warning" text={t('sync.deletedElsewhere')} />}
              {hasChanged && (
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
      </Frozen>
      <LeaveSheet guard={guard} words="trade.discard" />
    </Screen>
  );
}
