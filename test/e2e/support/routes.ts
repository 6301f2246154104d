import { readdirSync } from 'node:fs';
import { TEST_LOGINS } from '@/dev/user/logins';
import { uidOf } from '@/dev/user/seed';
import { auth, db } from './server';

/** Read from the app's own folder, so that a new screen cannot be left out. */
const PATTERNS = readdirSync('app', { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file.replace(/\(tabs\)\/|\/?index\.tsx$|\.tsx$/g, '')}`);

const firstIn = async (path) => (await db.collection(path).limit(1).get()).docs[0]?.data();

/** An address for every route, from whichever market is loaded, with the fund whose name is longest. */
export async function everyAddress() {
  const [investor, planner] = await Promise.all(
    [TEST_LOGINS.investor, TEST_LOGINS.planner].map((login) => uidOf(auth, login)),
  );
  const funds = (await db.collection('funds').get()).docs.map((fund) => fund.data());
  const [{ code }] = funds.toSorted((a, b) => b.name.length - a.name.length);
  const trade = await firstIn(`users/${investor}/trades`);
  const idIn = async (path) => (await db.collection(path).limit(1).get()).docs[0]?.id.split('~')[0] ?? 'none';
  const mix = `?mix=${code}:33.33,${funds[0].code}:66.67`;
  const [course, session, portfolio] = ['building-a-mix', 'bond-funds', `${planner}~seasons`];

  /** What fills each route's parameters, and then its query. */
  const examples = {
    '/backtest': [mix],
    '/backtest/result': [mix],
    '/circle/[id]': ['first-steps'],
    '/company/[name]': [encodeURIComponent(funds[0].company)],
    '/compose/[circleId]': [`fund-${code}`],
    '/courses/[id]': [course],
    '/courses/[id]/[lessonId]': [course, '1-loss'],
    '/dca': [`?fund=${code}`],
    '/dca/result': [`?fund=${code}&amount=100000`],
    '/fund/[code]': [code],
    '/index-funds/[code]': [await idIn('indexFunds')],
    '/institution/[id]': [await idIn('institutions')],
    '/ledger/[code]': [trade.fundCode],
    '/ledger/plan': ['?id=sample'],
    '/live/[id]': [session],
    '/manager/[id]': [await idIn('managers')],
    '/moderation/courses/[id]': [course],
    '/moderation/courses/[id]/details': [course],
    '/moderation/courses/[id]/lessons/[lessonId]': [course, '2-overlap'],
    '/moderation/sessions/[id]': [session],
    '/news/[id]': [await idIn('news')],
    '/portfolio/[id]': [portfolio],
    '/portfolio/[id]/describe': [portfolio],
    '/portfolio/[id]/edit': [portfolio],
    '/portfolio/[id]/rebalance': [portfolio],
    '/post/[id]': ['drawdown'],
    '/stock/[code]': [await idIn('stockHolders')],
    '/trade/[id]': [trade.id],
    '/trade/new': [`?fund=${code}`],
    '/user/[uid]': [planner],
    '/valuation/[code]': [await idIn('indices')],
  };
  return PATTERNS.map((pattern) => {
    const values = [...(examples[pattern] ?? [])];
    if (pattern.includes('[') && values.length === 0) throw new Error(`${pattern} needs an example.`);
    const address = pattern.replace(/\[\w+\]/g, () => values.shift()) + values.join('');
    return { name: pattern.slice(1).replace(/\W+/g, '-') || 'home', address };
  });
}
