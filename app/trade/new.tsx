import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TradeEditor } from '@/components/trade/TradeEditor';
import { shanghaiDate } from '@/core/dates';
import { TRADE_TYPES } from '@/core/ledger/trade';
import { blankEntry } from '@/core/ledger/tradeEntry';
import { isFundCode } from '@/core/market/fund';
import { useNow } from '@/hooks/useNow';

export default function NewTradeRoute(): ReactElement {
  const { fund = '', type } = useLocalSearchParams<{ fund?: string; type?: string }>();
  const today = shanghaiDate(useNow());
  return (
    <TradeEditor
      initial={blankEntry(isFundCode(fund) ? fund : '', TRADE_TYPES.find((each) => each === type) ?? 'buy', today)}
    />
  );
}
