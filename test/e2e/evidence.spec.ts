import { TEST_LOGINS } from '@/dev/user/logins';
import { checkScreen } from './support/checkScreen';
import { daysAgo, expect, FUNDS, test } from './support/phone';
import { newLogin } from './support/server';

test('evidence card: a posted backtest is found from its fund, saved, rerun, questioned and answered', async ({
  phone: author,
  tablet: reader,
}) => {
  test.slow();
  const [title, question, answer] = ['Two funds, left alone', 'Why start in that year?', 'It was when I began.'];
  const mix = `${FUNDS.paying.code}:70,${FUNDS.splitting.code}:30`;
  await author.signUp('Du Wen');
  await author.page.goto(`/backtest/result?mix=${mix}&from=${daysAgo(1000)}&to=${daysAgo(10)}&rebalance=none`);
  const result = await author
    .fact(/^Cumulative return: /)
    .first()
    .getAttribute('aria-label');
  const [figure] = /[+−-]?[\d.]+%/.exec(result);
  await author.tap('Post this');
  await author.confirm('Index funds');
  await author.fill({ 'Title (optional)': title, 'Your post': 'Check it with your own dates.' });
  await checkScreen(author.page, 'composer');
  await author.tap('Post');
  await author.sees(title);

  await expect(async () => {
    await reader.settleAt(`/fund/${FUNDS.paying.code}`);
    await reader.text(title).click({ timeout: 5000 });
  }).toPass();
  for (const words of ['Simulated backtest', 'Since it was posted']) await reader.sees(words);
  await reader.seesFacts(`Return: ${figure}`);
  await reader.tap('Save post');
  await reader.submitLogin(await newLogin('Curious Reader'));
  await expect(reader.button('Remove from saved posts')).toBeVisible();
  await checkScreen(reader.page, 'post');
  const postUrl = reader.page.url();

  await reader.tap(/^Simulated backtest/);
  await reader.fill({ 'Start date': daysAgo(300) });
  await reader.tap('Run backtest');
  await expect(reader.fact(/^Cumulative return: /).first()).not.toHaveAttribute('aria-label', result);
  await reader.page.goto('/me');
  await reader.tap('Saved posts');
  await reader.text(title).click();
  await expect(reader.page).toHaveURL(postUrl);
  await reader.fill({ 'Write a reply': question });
  await reader.tap('Send reply');
  await reader.sees('1 reply');

  const openNotice = (phone, words) =>
    expect(async () => {
      await phone.page.goto('/inbox');
      await phone.text(words).click({ timeout: 5000 });
    }).toPass();
  await openNotice(author, `Curious Reader replied to your post “${title}”`);
  await author.tap(/^Like this reply/);
  await author.tap('Answer');
  await author.fill({ 'Write a reply': answer });
  await author.tap('Send reply');
  await expect(author.field('Write a reply')).toHaveValue('');

  await openNotice(reader, `Du Wen answered you under “${title}”`);
  for (const words of [answer, /^Author$/, 'Answering Curious Reader'])
    await expect(reader.text(words)).toBeInViewport({ ratio: 1 });
  await checkScreen(reader.page, 'answer');
});

test('first screenful: Circles shows joined circles, and then posts', async ({ phone }) => {
  await phone.signIn(TEST_LOGINS.investor);
  for (const [language, joined, options] of [
    ['English', 'Joined', 'Post options'],
    ['简体中文', '已加入', '帖子选项'],
  ]) {
    await phone.page.goto('/me');
    await phone.choose(language);
    await phone.settleAt('/circles');
    const [circle, post] = [new RegExp(`${joined}$`), options].map((name) => phone.button(name).first());
    for (const part of [circle, post]) await expect(part).toBeInViewport({ ratio: 1 });
    const [circleTop, postTop] = [(await circle.boundingBox()).y, (await post.boundingBox()).y];
    expect(circleTop).toBeLessThan(postTop);
    expect(postTop).toBeLessThan(phone.page.viewportSize().height / 2);
    await checkScreen(phone.page, `circles-${language}`);
  }
});
