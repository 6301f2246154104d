import { isIsoDate, type IsoDate } from '@/core/common/dates';
import { createTranslator } from '@/locales/translator';

export const TEXT = { type: 'string' } as const;

/** Refusals are in the app's own words. */
export const { t } = createTranslator('en');

export function dateOf(what: string, value: string | undefined): IsoDate {
  if (value !== undefined && isIsoDate(value)) return value;
  throw new Error(`${what} needs a date in the form YYYY-MM-DD.`);
}

export function oneOf<Option extends string>(
  what: string,
  options: readonly Option[],
  value: string | undefined,
): Option {
  const chosen = options.find((option) => option === value);
  if (chosen) return chosen;
  throw new Error(`${what} is one of ${options.join(', ')}.`);
}
