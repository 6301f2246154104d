export const YUAN = 'CNY';

/** Whole fen: hundredths of a yuan, or of a fund's own currency. */
export type Fen = number;

/** Whole hundredths of a fund unit. A name that ends in `En` holds its quantity × 10ⁿ. */
export type UnitsE2 = number;

/** Whole ten-thousandths of a yuan per unit. */
export type NavE4 = number;

export const E2 = 100;
export const E4 = 10_000;
export const E8 = 100_000_000;
export const E9 = 1_000_000_000;

/** Up to this, a division's error is too small to carry a quotient across a half. */
const MAX_FLOAT_PRODUCT = 2 ** 51;

/** For a dividend that is not negative, with halves rounded up. */
export function roundedQuotient(dividend: bigint, divisor: number): number {
  return Number((2n * dividend + BigInt(divisor)) / (2n * BigInt(divisor)));
}

/** a × b / divisor for integers and a positive divisor, exactly, with halves rounded away from zero. */
export function mulDiv(a: number, b: number, divisor: number): number {
  const product = a * b;
  if (product < 0) return 0 - mulDiv(-a, b, divisor);
  if (product > MAX_FLOAT_PRODUCT) return roundedQuotient(BigInt(a) * BigInt(b), divisor);
  // Adding 0 turns -0 into 0.
  return Math.round(product / divisor) + 0;
}

export function worthFen(unitsE2: UnitsE2, navE4: NavE4): Fen {
  return mulDiv(unitsE2, navE4, E4);
}

export function unitsE2For(amountFen: Fen, navE4: NavE4): UnitsE2 {
  return mulDiv(amountFen, E4, navE4);
}

/** Rounds value × scale to an integer. The tiny addition rounds 1.005 up, though its float is just below that. */
export function roundScaled(value: number, scale: number): number {
  return Math.sign(value) * Math.round(Math.abs(value) * scale + 1e-9);
}
