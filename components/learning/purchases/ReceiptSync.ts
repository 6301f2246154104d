import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { surroundings } from '@/lib/surroundings';
import { sendReceipts } from '@/stores/learning/purchases';
import { userQueryKey, type Account } from '@/stores/user/session';

/** Sends kept receipts at launch and whenever the app or its connection comes back, and new ones as the store gives them. */
export function ReceiptSync({ account }: { account: Account }): null {
  useQuery({ queryKey: userQueryKey(account.uid, 'receipts'), queryFn: () => sendReceipts(account), staleTime: 0 });
  useEffect(() => surroundings.billing?.watch((receipt) => void sendReceipts(account, [receipt])), [account]);
  return null;
}
