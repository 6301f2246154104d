import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { portsFrom } from '@/dev/emulators/portPlan';
import { LOOPBACK } from '@/dev/emulators/ports';
import { sampleFund } from '@/dev/sample/funds';
import { newLogin } from './server';
import { storeSignIn } from './signIn';

export { expect };

export const ports = portsFrom(Number(process.env.RINGWOOD_APP_PORT));

const fundAt = (index) => ({
  code: sampleFund(index).code,
  name: sampleFund(index).name.text,
  initials: sampleFund(index).name.initials,
});

export const FUNDS = {
  equity: fundAt(0),
  paying: fundAt(1),
  splitting: fundAt(3),
  money: fundAt(4),
  flat: fundAt(6),
  longName: fundAt(7),
};

const isServerUrl = (url) => url.port !== String(ports.app);

/** One person's browser. A request to another host or an uncaught error fails the test. */
async function phoneIn(context, errors) {
  context.on('request', (request) => {
    const { hostname, pathname } = new URL(request.url());
    // The full Firestore client probes this image when its connection drops.
    if (hostname && hostname !== LOOPBACK && pathname !== '/images/cleardot.gif')
      errors.push(`asked for ${request.url()}`);
  });
  const page = await context.newPage();
  page.on('pageerror', (error) => errors.push(error.message));
  page.on(
    'console',
    (line) => line.type() === 'error' && !line.text().startsWith('Failed to load resource') && errors.push(line.text()),
  );

  // A listener's request never ends, so the browser's own "network idle" never comes.
  const pending = new Set();
  let lastRequestMs = 0;
  page.on(
    'request',
    (request) => /\/Listen\//.test(request.url()) || request.resourceType() === 'media' || pending.add(request),
  );
  for (const end of ['requestfinished', 'requestfailed'])
    page.on(end, (request) => pending.delete(request) && (lastRequestMs = Date.now()));

  const byRole = (role) => (name) => page.getByRole(role, { name, exact: true });
  const phone = {
    page,
    context,
    button: byRole('button'),
    field: byRole('textbox'),
    fact: byRole('group'),
    text: (words) => page.getByText(words).filter({ visible: true }).first(),
    sees: (words) => expect(phone.text(words)).toBeVisible(),
    seesFacts: (...facts) => Promise.all(facts.map((fact) => expect(phone.fact(fact).first()).toBeVisible())),
    tap: (name) => phone.button(name).click(),
    confirm: (name) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),
    tab: (name) => byRole('tab')(name).click(),
    choose: (name) => byRole('radio')(name).click(),
    /** While the server is cut off, the device still believes that it is online. */
    cutServer: (isCut) => (isCut ? context.route(isServerUrl, (route) => route.abort()) : context.unroute(isServerUrl)),

    /** The next commit that holds these words reaches the server, and the connection goes before its answer. */
    async loseAnswerTo(words) {
      let isLost = false;
      await page.route(/:commit/, async (route) => {
        if (isLost || !route.request().postData()?.includes(words)) return route.fallback();
        isLost = true;
        await route.fetch();
        await phone.cutServer(true);
        return route.abort();
      });
    },
    async settleAt(route) {
      await page.goto(route, { waitUntil: 'commit' });
      pending.clear();
      await expect(page.getByRole('heading').first()).toBeVisible();
      await expect.poll(() => pending.size === 0 && Date.now() - lastRequestMs > 400, { intervals: [100] }).toBe(true);
    },
    async fill(fields) {
      for (const [name, value] of Object.entries(fields)) await phone.field(name).fill(value);
    },
    /** Signs in without the screen. The app is not open afterwards, so go to a route next. */
    async signIn(login) {
      await storeSignIn(page, login);
      return login;
    },
    /** The same for a new account. Returns its e-mail, password and uid. */
    signUp: async (name = 'Wei') => phone.signIn(await newLogin(name)),
    async signUpOnScreen(name = 'Wei') {
      const login = { email: `${randomUUID()}@example.com`, password: randomUUID() };
      await page.goto('/sign-in');
      await phone.tap('New here? Create an account');
      await phone.fill({ Name: name, 'E-mail': login.email, Password: login.password });
      await page.getByRole('checkbox').click();
      await phone.tap('Create account');
      await expect(phone.button('Add first trade')).toBeVisible({ timeout: 60_000 });
      return login;
    },
    async submitLogin({ email, password }) {
      await phone.fill({ 'E-mail': email, Password: password });
      await phone.tap('Sign in');
    },
    async signInOnScreen(login) {
      await page.goto('/sign-in');
      await phone.submitLogin(login);
      await phone.sees(/^Hi, /);
    },
    /** A new start on a screen with no data, with all of the app's code loaded, as it is on a phone. */
    async restart() {
      await page.goto('/me');
      await page.waitForFunction(() => {
        const loaded = performance.getEntriesByType('resource').map((entry) => entry.name);
        return [/parts-.*\.js/, /\.ttf/].every((file) => loaded.some((name) => file.test(name)));
      });
    },
    async openFund({ code }) {
      await phone.fill({ 'Search funds': code });
      await phone.tap(new RegExp(code));
    },
    async pickFund({ code }) {
      await page.getByRole('dialog').getByRole('textbox').fill(code);
      await page.getByRole('dialog').getByRole('button', { name: code }).click();
    },
    async buy({ code }, fields) {
      await page.goto(`/trade/new?fund=${code}`);
      await phone.fill(fields);
      await phone.tap('Save trade');
      await phone.sees('Synced');
    },
  };
  return phone;
}

export const test = base.extend({
  async phone({ context }, provide) {
    const errors = [];
    await provide(await phoneIn(context, errors));
    expect(errors).toEqual([]);
  },
  /** Opens a further browser with an empty profile. */
  async newPhone({ browser }, provide) {
    const [contexts, errors] = [[], []];
    await provide(async () => {
      const context = await browser.newContext({ timezoneId: 'Asia/Shanghai' });
      contexts.push(context);
      return phoneIn(context, errors);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
  tablet: async ({ newPhone }, provide) => provide(await newPhone()),
});

/** The sample market ends today, so dates are counted back from now. */
export const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString().slice(0, 10);
