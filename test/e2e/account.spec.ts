import { LOOPBACK } from '@/dev/emulators/ports';
import { daysAgo, expect, FUNDS, ports, test } from './support/phone';
import { newLogin } from './support/server';

test('a guest who saves a trade is asked to sign in, and the trade is then saved', async ({ phone }) => {
  const login = await newLogin('Wei');
  await phone.page.goto(`/fund/${FUNDS.flat.code}`);
  await phone.tap('Add to ledger');
  await phone.fill({ Date: daysAgo(60), 'Amount (¥)': '2,500', 'Fee (¥)': '0' });
  await phone.tap('Save trade');
  await phone.sees('This needs an account');
  await phone.submitLogin(login);

  await phone.seesFacts('Units held: 2,500.00');
  await phone.sees(daysAgo(60));
});

test('a refused or unreachable sign-in says why and leaves a guest', async ({ phone }) => {
  const login = await newLogin('Wei');
  await phone.page.goto('/me');
  await phone.tap('Sign in');
  await phone.submitLogin({ ...login, password: 'not the password' });
  await phone.sees('The e-mail or the password is wrong.');

  await phone.cutServer(true);
  await phone.submitLogin(login);
  await phone.sees('Ringwood cannot be reached.');
  await phone.cutServer(false);

  await phone.tap('New here? Create an account');
  await phone.fill({ Name: 'Twin' });
  await phone.tap('Create account');
  await phone.sees('Accept the terms to create an account.');
  await phone.page.getByRole('checkbox').click();
  await phone.tap('Create account');
  await phone.sees('already has an account');
  await phone.tap('Back');
  await phone.sees('You are browsing as a guest');
});

test('a forgotten password is reset by the link that is sent', async ({ phone, tablet, request }) => {
  const { email } = await tablet.signUpOnScreen('Forgetful');
  await phone.page.goto('/sign-in');
  await phone.tap('Forgot your password?');
  await phone.fill({ 'E-mail': email });
  await phone.tap('Send reset link');
  await phone.sees('a reset link is on its way');

  const sent = await request.get(
    `http://${LOOPBACK}:${ports.auth}/emulator/v1/projects/${process.env.GCLOUD_PROJECT}/oobCodes`,
  );
  const link = new URL((await sent.json()).oobCodes.find((mail) => mail.email === email).oobLink);
  link.searchParams.set('newPassword', 'a new password');
  await request.get(link.href);
  await phone.signInOnScreen({ email, password: 'a new password' });
  await phone.sees('Hi, Forgetful');
});

test('Chinese turns gains red, and the choices outlast a restart', async ({ phone }) => {
  await phone.page.goto('/me');
  await phone.choose('Light');
  await phone.choose('简体中文');
  await phone.page.goto(`/fund/${FUNDS.money.code}`);
  await expect(phone.fact(/^近1年涨跌幅/).getByText(/^\+/)).toHaveCSS('color', 'rgb(172, 24, 24)');
});
