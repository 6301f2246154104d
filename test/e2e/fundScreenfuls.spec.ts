import { TEST_LOGINS } from '@/dev/user/logins';
import { createTranslator } from '@/locales/translator';
import { expect, FUNDS, test } from './support/phone';

const WHOLLY = { ratio: 0.99 };

for (const language of ['en', 'zh']) {
  test.describe(language, { tag: language === 'zh' ? '@full' : [] }, () => {
    const { t } = createTranslator(language);
    test.use({ locale: language });

    test('first screenful: a fund has its return, rank, NAV, score, drawdown, manager, chart and my holding', async ({
      phone,
    }) => {
      await phone.signIn(TEST_LOGINS.investor);
      await phone.page.goto(`/fund/${FUNDS.equity.code}`);
      const labels = ['fund.unitNav', 'score.title', 'fund.periodDrawdown', 'manager.title'].map((key) => t(key));
      const facts = [t('fund.returnOver', { period: t('period.1y') }), ...labels];
      for (const part of [
        ...facts.map((label) => phone.fact(new RegExp(`^${label}: [^—]`))),
        phone.text(new RegExp(t('fund.rankAmongPeers', { rank: '\\d+', of: '\\d+' }))),
        phone.text(t('fund.youHold', { value: '¥' })),
        phone.page.getByRole('img', { name: '样本300' }),
        phone.page.getByRole('radiogroup', { name: t('chart.period') }),
      ])
        await expect(part).toBeInViewport(WHOLLY);
    });

    test('first screenful: Funds and Rankings list five funds, and Index valuation eight indices', async ({
      phone,
    }) => {
      for (const [route, rowName, count] of [
        ['/funds', /\d{6} · /, 5],
        ['/rankings', /\d{6} · /, 5],
        ['/valuation', /^样本.* 900\d{3}/, 8],
      ]) {
        await phone.page.goto(route);
        const lastRow = phone.button(rowName).nth(count - 1);
        await expect(lastRow.getByRole('group').first()).toBeInViewport(WHOLLY);
      }
    });
  });
}
