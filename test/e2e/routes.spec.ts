import { TEST_LOGINS } from '@/dev/user/logins';
import { en } from '@/locales/en';
import { zh } from '@/locales/zh';
import { expect, test } from './support/phone';
import { everyAddress } from './support/routes';
import { db } from './support/server';
import { checkScreen } from './support/checkScreen';

const ALL_BUT_MODERATION = /^(?!\/moderation\/)/;

for (const [who, width, words, theme, wanted] of [
  ['guest', 430, zh, 'Light', ALL_BUT_MODERATION],
  ['investor', 320, en, 'Dark', ALL_BUT_MODERATION],
  ['planner', 430, en, 'Light', /^\/(me|user|portfolio|account|circle|post)/],
  ['moderator', 320, zh, 'Dark', /^\/(me|moderation|user|circle|post|live)/],
]) {
  const language = words === zh ? '简体中文' : 'English';
  test(
    `every route opens for the ${who}, at ${width} points, in ${language}, ${theme}`,
    { tag: '@full' },
    async ({ phone }) => {
      test.setTimeout(600_000);
      const { page } = phone;
      await page.setViewportSize({ width, height: width * 2 });
      if (who !== 'guest') await phone.signIn(TEST_LOGINS[who]);
      await page.goto('/compare/funds');
      for (const { id } of (await db.collection('funds').limit(4).get()).docs) {
        await phone.tap('Add fund');
        await phone.pickFund({ code: id });
      }
      await page.goto('/me');
      await phone.choose(theme);
      await phone.choose(language);

      for (const { name, address } of (await everyAddress()).filter((route) => wanted.test(route.address))) {
        await phone.settleAt(address);
        await checkScreen(page, name);
        await expect(page.getByText(words.errorScreen.crashed.title)).toHaveCount(0);

        // A screen that was opened by its link has nothing behind it, and must still lead somewhere.
        const [back, url] = [phone.button(words.common.back), page.url()];
        if (await back.isVisible()) await back.click().then(() => expect(page).not.toHaveURL(url));
        else await expect(page.getByRole('tablist').or(phone.button(words.errorScreen.goHome)), address).toBeVisible();
      }
    },
  );
}
