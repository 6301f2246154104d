import type { FundType } from '@/core/funds/fund';
import type { Random } from './random';
import { joined, PLACES, TREES, words, type Word } from './words';

export interface SampleFund {
  code: string;
  name: Word;
  formerName?: string;
  /** The feed leaves its initials blank. */
  lacksInitials?: boolean;
  type: FundType;
  category: string;
  /** Its index has a code only if it is in the feed. */
  tracks?: { name: string; code?: string };
  company: string;
  /** The code of its first share class. Classes share their investments, and differ only in fees. */
  family: string;
  sector: number;
  /** It is listed, with no inception and no NAVs. */
  isBeforeLaunch?: boolean;
  firstDayIndex: number;
  /** The last NAV of a fund that has ended. */
  lastDayIndex?: number;
  sizeBn: number;
  /** What this class pays on top of the first one. */
  yearlyFee: number;
  trait: 'flat' | 'defensive' | 'paysDividends' | 'splits' | null;
  /** How many of its company's managers may have run it, if not the usual few. */
  managerCount?: number;
}

/** Late in 2025, which leaves some funds too young for the three-year figures. */
export const MAX_FIRST_DAY_INDEX = 2900;

export const COMPANY_COUNT = TREES.length * PLACES.length;

const SHORT_NAMED_COMPANIES = 100;
const COMPANY_ENDINGS = words('联合=LH 国际=GJ 资本=ZB');

const USUAL_TRAITS: Partial<Record<FundType, SampleFund['trait']>> = { index: 'splits', equity: 'defensive' };

/** 47 shares no factor with a million, so no code comes twice. */
export function codeOf(place: number): string {
  return String((1 + place * 47) % 1_000_000).padStart(6, '0');
}

export function companyAt(number: number): Word {
  const name = joined(TREES[number % TREES.length], PLACES[(number + Math.floor(number / 80)) % PLACES.length]);
  return number < SHORT_NAMED_COMPANIES ? name : joined(name, COMPANY_ENDINGS[number % COMPANY_ENDINGS.length]);
}

export function randomTrait(random: Random, type: FundType): SampleFund['trait'] {
  return random.chance(0.3) ? (USUAL_TRAITS[type] ?? 'paysDividends') : null;
}

export function randomSizeBn(random: Random, type: FundType): number {
  return Math.exp(random.normal() * 1.2 + (type === 'money' ? 3 : 0.5));
}
