import { expect, test } from 'vitest';
import { entitlementPath, VERIFY_RECEIPT } from '@/core/learning/purchase';
import { FUNCTIONS_REGION } from '@/core/common/documents/paths';
import { SANDBOX, SANDBOX_ORDERS } from '@/dev/learning/sandboxOrders';
import { portsFrom } from '@/dev/emulators/portPlan';
import { LOOPBACK } from '@/dev/emulators/ports';
import { sandboxReceipt } from './support/purchases';
import { member, serverOf } from './support/clients';

const ports = portsFrom(Number(process.env.RINGWOOD_APP_PORT));
const FUNCTIONS = `http://${LOOPBACK}:${ports.functions}/${process.env.GCLOUD_PROJECT}/${FUNCTIONS_REGION}`;

async function post(store, body) {
  const request = { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
  return (await fetch(`${FUNCTIONS}/learning-storeNotifications/${store}`, request)).status;
}

test("the endpoint gives a notification to its store's verifier, and knows no store that is not set up", async () => {
  const [server, buyer] = [serverOf(), await member()];
  const receipt = await sandboxReceipt(server);
  const access = async () => (await server.db.doc(entitlementPath(buyer.uid, receipt.productId)).get()).get('state');
  await buyer.call(VERIFY_RECEIPT, receipt);
  await server.db.doc(`${SANDBOX_ORDERS}/${receipt.proof}`).update({ state: 'refunded' });

  expect([await post('apple', { id: receipt.proof }), await post(SANDBOX, {}), await access()]).toEqual([
    404,
    401,
    'active',
  ]);
  expect([await post(SANDBOX, { id: receipt.proof }), await access()]).toEqual([200, 'refunded']);
});
