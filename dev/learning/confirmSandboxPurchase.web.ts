import type { confirmSandboxPurchase as askOnPhone } from './confirmSandboxPurchase';

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  textContent: string,
  style = '',
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), { textContent, style });
}

export const confirmSandboxPurchase: typeof askOnPhone = (title, terms, answers) => {
  const dialog = element(
    'dialog',
    '',
    'max-width: 260px; border: 0; border-radius: 16px; font: 15px system-ui; overflow-wrap: anywhere',
  );
  const buttons = Object.keys(answers).map((label) =>
    Object.assign(element('button', label, 'width: 100%; height: 44px; margin-top: 8px; font: inherit'), {
      onclick: () => dialog.close(label),
    }),
  );
  dialog.ariaLabel = title;
  dialog.append(element('h3', title), element('p', terms), ...buttons);
  document.body.appendChild(dialog).showModal();
  return new Promise((resolve) =>
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(answers[dialog.returnValue]);
    }),
  );
};
