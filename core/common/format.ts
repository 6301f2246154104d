import { E2, E4, roundScaled, YUAN, type Fen, type NavE4, type UnitsE2 } from './money';
import { decimalText } from './typedNumber';

// Written out because Hermes' Intl has no signDisplay on iOS, and is slow in long lists.

/** How a missing figure is shown. It is never read as zero. */
export const MISSING = '—';

/** Stands for an amount that its owner has chosen to hide. */
export const HIDDEN_AMOUNT = '¥••••••';

function grouped(scaled: number, decimals: number): string {
  return decimalText(Math.abs(scaled), decimals).replace(/\B(?=(\d{3})+\.)/g, ',');
}

function minus(value: number): string {
  return value < 0 ? '-' : '';
}

function sign(value: number): string {
  return value > 0 ? '+' : minus(value);
}

/** A fraction as the whole basis points that screens show, so that colour and sign agree with the digits. */
export function shownBp(fraction: number): number {
  return roundScaled(fraction, E4);
}

const CURRENCY_SYMBOLS: Partial<Record<string, string>> = { [YUAN]: '¥', USD: '$', HKD: 'HK$' };

export function currencySymbol(currency: string = YUAN): string {
  return CURRENCY_SYMBOLS[currency] ?? `${currency}\u00a0`;
}

function withSymbol(fen: Fen, currency: string): string {
  return currencySymbol(currency) + grouped(fen, 2);
}

export function formatMoney(fen: Fen | null, currency: string = YUAN): string {
  return fen === null ? MISSING : minus(fen) + withSymbol(fen, currency);
}

export function formatMoneyChange(fen: Fen | null, currency: string = YUAN): string {
  return fen === null ? MISSING : sign(fen) + withSymbol(fen, currency);
}

export function formatUnits(unitsE2: UnitsE2 | null): string {
  return unitsE2 === null ? MISSING : minus(unitsE2) + grouped(unitsE2, 2);
}

export function formatNav(navE4: NavE4 | null): string {
  return navE4 === null ? MISSING : decimalText(navE4, 4);
}

export function formatPercent(fraction: number | null): string {
  return fraction === null ? MISSING : `${minus(shownBp(fraction))}${grouped(shownBp(fraction), 2)}%`;
}

export function formatPercentChange(fraction: number | null): string {
  return fraction === null ? MISSING : `${sign(shownBp(fraction))}${grouped(shownBp(fraction), 2)}%`;
}

/** A money fund's yield, which is quoted to three decimals. */
export function formatYield(fraction: number | null): string {
  return fraction === null ? MISSING : `${decimalText(roundScaled(fraction, 10 * E4), 3)}%`;
}

export function formatTwoDecimals(value: number | null): string {
  if (value === null) return MISSING;
  const hundredths = roundScaled(value, E2);
  return minus(hundredths) + grouped(hundredths, 2);
}

export function formatWhole(value: number | null): string {
  return value === null ? MISSING : formatTwoDecimals(roundScaled(value, 1)).slice(0, -3);
}

export function formatWholeChange(value: number): string {
  return sign(value) + formatWhole(Math.abs(value));
}

/** A figure that is already in percent, as the feed's weights and yields are. */
export function formatPoints(points: number | null): string {
  return formatPercent(points && points / E2);
}

export function formatPercentile(percentile: number | null): string {
  return percentile === null ? MISSING : `${formatWhole(percentile)}%`;
}

/** A fee rate, with as many decimals as it has: 1.5%, 0.0125%. */
export function formatRate(rateE8: number | null): string {
  return rateE8 === null ? MISSING : `${Number(decimalText(rateE8, 6))}%`;
}
