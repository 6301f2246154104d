import { useMemo, type ReactElement } from 'react';
import { shanghaiDate } from '@/core/common/dates';
import { linkedEntry, type TradeLink } from '@/core/ledger/model/tradeLink';
import { useNow } from '@/hooks/common/useNow';
import { TradeEditor } from './TradeEditor';

/** A blank trade form, with whatever its link has filled in. */
export function NewTradeEditor({ fund, type, date, amount, account }: TradeLink): ReactElement {
  const today = shanghaiDate(useNow());
  const blank = useMemo(
    () => ({ trades: [], entries: [linkedEntry({ fund, type, date, amount, account }, today)] }),
    [fund, type, date, amount, account, today],
  );
  return <TradeEditor {...blank} state="new" />;
}
