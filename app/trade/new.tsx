import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { TradeEditor } from '@/components/ledger/trade/TradeEditor';
import { shanghaiDate } from '@/core/common/dates';
import { linkedEntry, type TradeLink } from '@/core/ledger/model/tradeLink';
import { useNow } from '@/hooks/common/useNow';
import { useAccountScope } from '@/hooks/ledger/useAccountScope';

export default function NewTradeRoute(): ReactElement {
  const { fund, type, date, amount } = useLocalSearchParams<TradeLink>();
  const { accountId } = useAccountScope();
  const today = shanghaiDate(useNow());
  const blank = useMemo(
    () => ({ trades: [], entries: [linkedEntry({ fund, type, date, amount, account: accountId }, today)] }),
    [fund, type, date, amount, accountId, today],
  );
  return <TradeEditor {...blank} state="new" />;
}
