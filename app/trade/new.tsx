import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TradeEditor } from '@/components/ledger/trade/TradeEditor';
import { shanghaiDate } from '@/core/common/dates';
import { blankEntry, ENTRY_TYPES } from '@/core/ledger/model/tradeEntry';
import { isFundCode } from '@/core/funds/fund';
import { useAccountScope } from '@/hooks/ledger/useAccountScope';
import { useNow } from '@/hooks/common/useNow';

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
