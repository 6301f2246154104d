import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewTradeEditor } from '@/components/ledger/trade/NewTradeEditor';
import type { TradeLink } from '@/core/ledger/model/tradeLink';
import { useAccountScope } from '@/hooks/ledger/useAccountScope';

export default function NewTradeRoute(): ReactElement {
  const { fund, type, date, amount } = useLocalSearchParams<TradeLink>();
  return <NewTradeEditor {...{ fund, type, date, amount }} account={useAccountScope().accountId} />;
}
