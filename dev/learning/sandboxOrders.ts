/** The sandbox store's name among the verifiers. */
export const SANDBOX = 'sandbox';

export const SANDBOX_ORDERS = 'sandboxOrders';

export interface SandboxOrder {
  id: string;
  /** The store account. It is the sign-in's e-mail, so that it outlasts a reinstall and a deleted account. */
  shopper: string;
  productId: string;
  accountToken: string | null;
  state: 'pending' | 'paid' | 'refunded';
  atMs: number;
}
