import { searchKeyOf } from '../../community/text';
import type { Portfolio } from '../portfolio';
import type { RecordFigures } from './record';

/** The least ages that Discover offers. */
export const AGE_STEPS_DAYS = [0, 30, 90, 365] as const;

export type AgeStep = (typeof AGE_STEPS_DAYS)[number];

export interface PublicName {
  /** Empty while a moderator has hidden the portfolio. */
  name: string;
  isHidden: boolean;
}

/** The fields by which a record is found. */
export interface Listing {
  /** It appears in Discover and in searches. */
  isListed: boolean;
  /** Each of `AGE_STEPS_DAYS` that it has reached, so that one index serves any least age. */
  ageSteps: AgeStep[];
  nameKey: string;
  ownerKey: string;
  /** Those of its target. */
  fundCodes: string[];
}

export interface RecordOwner {
  displayName: string;
  isBanned: boolean;
}

export const UNLISTED: Listing = { isListed: false, ageSteps: [], nameKey: '', ownerKey: '', fundCodes: [] };

/** The server has yet to decide whether it is listed. Once it has, every record is at least 0 days old. */
export function lacksListing({ ageSteps }: Listing): boolean {
  return ageSteps.length === 0;
}

export function publicNameOf({ name, hiddenReason }: Pick<Portfolio<never>, 'name' | 'hiddenReason'>): PublicName {
  return hiddenReason ? { name: '', isHidden: true } : { name, isHidden: false };
}

export function listingOf(portfolio: Portfolio<unknown>, figures: RecordFigures, owner: RecordOwner): Listing {
  const { name, isHidden } = publicNameOf(portfolio);
  return {
    isListed: portfolio.isPublic && figures.status === 'live' && figures.hasValidFunds && !isHidden && !owner.isBanned,
    ageSteps: AGE_STEPS_DAYS.filter((days) => days <= figures.ageDays),
    nameKey: searchKeyOf(name),
    ownerKey: searchKeyOf(owner.displayName),
    fundCodes: Object.keys(figures.target).sort(),
  };
}
