import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { surroundings } from '@/lib/surroundings';
import { sendReceipts } from '@/stores/learning/purchases';
import { userQueryKey, type Account } from '@/stores/user/session';

/** Sends pending receipts at launch and when the app or its connection returns, and new ones as they arrive. */
export function ReceiptSync({ account }: { account: Account }): null {
  useQuery({ queryKey: userQueryKey(account.uid, 'receipts'), queryFn: () => sendReceipts(account), staleTime: 0 });
  useEffect(() => surroundings.billing?.watch((receipt) => void sendReceipts(account, [receipt])), [account]);
  return null;
}
