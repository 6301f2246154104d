import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TradeEditor } from '@/components/trade/TradeEditor';
import { shanghaiDate } from '@/core/dates';
import { blankEntry, ENTRY_TYPES } from '@/core/ledger/tradeEntry';
import { isFundCode } from '@/core/market/fund';
import { useAccountScope } from '@/hooks/useAccountScope';
import { useNow } from '@/hooks/useNow';

export default function NewTradeRoute(): ReactElement {
  const { fund = '', type } = useLocalSearchParams<{ fund?: string; type?: string }>();
  const { accountId } = useAccountScope();
  const today = shanghaiDate(useNow());
  return (
    <TradeEditor
      initial={blankEntry(
        isFundCode(fund) ? fund : '',
        ENTRY_TYPES.find((each) => each === type) ?? 'buy',
        today,
        accountId,
      )}
    />
  );
}
