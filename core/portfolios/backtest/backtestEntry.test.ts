import { expect, test } from 'vitest';
import { entryOfLink, linkOf, rangeOfEntry, requestOfEntry, withFund, withoutFund } from './backtestEntry';

const percents = (weights) => weights.map((weight) => weight.percent);
const weightsOf = (mix) => entryOfLink({ mix }).weights;

test('an even mix stays even as funds come and go', () => {
  const three = withFund(weightsOf('000001:50,000002:50'), '000003');
  expect(percents(three)).toEqual(['33.34', '33.33', '33.33']);
  expect(percents(withoutFund(three, '000001'))).toEqual(['50', '50']);
});

test('weights that the user has set stay, and a new fund gets what is left', () => {
  expect(percents(withFund(weightsOf('000001:60'), '000002'))).toEqual(['60', '40']);
  expect(percents(withFund(weightsOf('000001:60,000002:40'), '000003'))).toEqual(['60', '40', '']);
});

test('unset dates are the last three years of the common history, or all of a shorter one', () => {
  const rangeWithin = (from) => rangeOfEntry(entryOfLink({}), { from, to: '2024-03-01' }, '2025-01-01');
  expect(rangeWithin('2015-01-05')).toEqual({ from: '2021-03-01', to: '2024-03-01' });
  expect(rangeWithin('2023-01-05').from).toBe('2023-01-05');
});

test('a link carries a whole backtest, and a mangled one keeps what can be read', () => {
  const request = {
    mix: [
      { fundCode: '000001', weight: 3333 },
      { fundCode: '160135', weight: 6667 },
    ],
    from: '2021-03-01',
    to: '2024-03-01',
    rebalance: 'yearly',
  };
  const entry = entryOfLink(linkOf(request));
  expect(requestOfEntry(entry, rangeOfEntry(entry, null, '2025-01-01'))).toEqual(request);
  expect(entryOfLink({ mix: 'a/b:1,000001', rebalance: 'daily' })).toMatchObject({
    weights: [{ fundCode: '000001', percent: '' }],
    rebalance: 'none',
  });
});
