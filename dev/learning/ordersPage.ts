import type { SandboxOrder } from './sandboxOrders';

const BUTTONS = {
  pending: '<button name="state" value="paid">Approve</button> <button name="state" value="refunded">Decline</button>',
  paid: '<button name="state" value="refunded">Refund</button>',
  refunded: '',
};

function cell(text: string): string {
  return `<td>${text.replace(/[<&]/g, (mark) => `&#${mark.charCodeAt(0)};`)}</td>`;
}

export function ordersPage(orders: readonly SandboxOrder[]): string {
  const rows = orders.map(
    ({ id, shopper, productId, state }) =>
      `<tr>${[shopper, productId, state].map(cell).join('')}
        <td><form method="post"><input type="hidden" name="id" value="${id}">${BUTTONS[state]}</form></td></tr>`,
  );
  return `<!doctype html><meta name="viewport" content="width=device-width"><title>Sandbox store</title>
    <style>body { font-family: system-ui } td { padding: 8px }</style>
    <h1>Sandbox store</h1>${rows.length > 0 ? `<table>${rows.join('')}</table>` : '<p>Nothing has been ordered.</p>'}`;
}
