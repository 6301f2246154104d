import { assert, integer, property } from 'fast-check';
import { expect, test } from 'vitest';
import { mulDiv, unitsE2For, worthFen } from './money';

test('a half rounds away from zero', () => {
  expect([mulDiv(5, 1, 2), mulDiv(-5, 1, 2), mulDiv(7, 1, 3), mulDiv(-1, 1, 3)]).toEqual([3, -3, 2, 0]);
});

test('1,024.35 units at 2.0 are worth 2,048.70', () => {
  expect(worthFen(102_435, 20_000)).toBe(204_870);
});

test('the largest trade buys the exact units, though its product passes 2^53', () => {
  expect(unitsE2For(999_999_999_999, 10_001)).toBe(999_900_009_998);
});

test('a result is never more than half away from the true quotient', () => {
  const large = integer({ min: 0, max: 1e12 });
  const nearest = (a, b, divisor) => {
    const twiceError = 2n * (BigInt(mulDiv(a, b, divisor)) * BigInt(divisor) - BigInt(a) * BigInt(b));
    expect(twiceError > -BigInt(divisor) && twiceError <= BigInt(divisor)).toBe(true);
  };
  assert(property(large, integer({ min: 0, max: 1e7 }), integer({ min: 1e4, max: 1e9 }), nearest), { seed: 1 });
});

test('the largest products that floats divide still round to the right side of a half', () => {
  for (const divisor of [3, 10_001, 100_150_001]) {
    const whole = Math.floor(2 ** 51 / divisor) - 1;
    const underHalf = whole * divisor + (divisor - 1) / 2;
    expect([mulDiv(underHalf, 1, divisor), mulDiv(underHalf + 1, 1, divisor)]).toEqual([whole, whole + 1]);
  }
  expect(mulDiv(0, -5, 3)).toBe(0);
});
