import { getAuth } from 'firebase/auth';
import type { Receipt } from '@/core/learning/purchase';
import type { Billing } from '@/lib/learning/billing';
import { confirmSandboxPurchase } from './confirmSandboxPurchase';
import { SANDBOX, type SandboxOrder } from './sandboxOrders';

const PRICE = '¥68.00';
const ANSWERS = { Pay: 'paid', 'Pay later': 'pending', Cancel: null } as const;

function receiptOf({ id, productId }: SandboxOrder): Receipt {
  return { store: SANDBOX, productId, proof: id };
}

export function sandboxBilling(storeUrl: string): Billing {
  async function tellStore<Reply>(path: string, fields: Partial<SandboxOrder> = {}): Promise<Reply> {
    const response = await fetch(storeUrl + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ shopper: getAuth().currentUser?.email, ...fields }),
    });
    return (await response.json()) as Reply;
  }

  return {
    priceOf: () => Promise.resolve(PRICE),
    async buy(productId, accountToken) {
      const terms = `${productId} for ${PRICE}. No money is taken. Approve or refund orders at ${storeUrl}`;
      const state = await confirmSandboxPurchase('Sandbox store', terms, ANSWERS);
      if (!state) return { outcome: 'cancelled' };
      const receipt = receiptOf(await tellStore('order', { productId, accountToken, state }));
      return { outcome: state === 'paid' ? 'bought' : 'pending', receipt };
    },
    owned: async () => (await tellStore<SandboxOrder[]>('owned')).map(receiptOf),
    // This store tells the server of later payments, and never delivers a receipt twice.
    finish: () => Promise.resolve(),
    watch: () => () => undefined,
  };
}
