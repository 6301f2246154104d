import { WEIGHTED_CATEGORIES } from './categories';
import { firstFund } from './firstFunds';
import {
  codeOf,
  COMPANY_COUNT,
  companyAt,
  MAX_FIRST_DAY_INDEX,
  randomSizeBn,
  randomTrait,
  type SampleFund,
} from './fund';
import { sectorIndex } from './indices';
import { randomFor } from './random';
import { BRANDS, joined, SECTORS, SHARE_CLASSES } from './words';

const FIRST_FUND_COUNT = 240;

/** The share classes of one family after another, in about the real market's proportions. */
const FAMILY_SIZES = [2, 1, 2, 2, 3, 2, 1, 2, 2, 1, 2, 4, 2, 1, 2, 1];
const CLASSES = FAMILY_SIZES.flatMap((size, family) => Array.from({ length: size }, (_, place) => ({ family, place })));

// One family in so many is of each kind. The usual sample has some of all.
const ENDED_EVERY = 17;
const BEFORE_LAUNCH_EVERY = 99;
const RENAMED_EVERY = 13;
const NO_INITIALS_EVERY = 31;

/** From 2021 to 2024. */
const LAST_DAY_INDEX_RANGE = [1800, 2600] as const;

/** It gives the largest sample nearly 4,000 managers. */
const MANAGER_COUNT = 12;

function familyOf(number: number, code: string): SampleFund {
  const random = randomFor(`family ${code}`);
  const isOneOf = (every: number): boolean => number % every === every % 10;
  const { type, name: category, themes } = random.pick(WEIGHTED_CATEGORIES);
  const company = companyAt(number % COMPANY_COUNT);
  // No company has two families of one brand, so no two funds share a name.
  const brand = BRANDS[(Math.floor(number / COMPANY_COUNT) + (number % COMPANY_COUNT) * 7) % BRANDS.length];
  const sector = Math.floor(random.between(0, SECTORS.length));
  const subject = /^(股票型|指数型-股票|混合型-偏股)/.test(category) ? [SECTORS[sector]] : [];
  const index = random.chance(0.15)
    ? sectorIndex(sector)
    : { name: `样本${brand.text}${SECTORS[sector].text}主题指数` };
  const lastDayIndex = isOneOf(ENDED_EVERY) ? Math.floor(random.between(...LAST_DAY_INDEX_RANGE)) : undefined;
  // Most real funds are young: the median is under five years old.
  const maxFirstDayIndex = lastDayIndex === undefined ? MAX_FIRST_DAY_INDEX : lastDayIndex - 500;
  return {
    code,
    name: joined(company, brand, ...subject, random.pick(themes)),
    formerName: isOneOf(RENAMED_EVERY) ? `${company.text}${brand.text}保本混合` : undefined,
    lacksInitials: isOneOf(NO_INITIALS_EVERY),
    type,
    category,
    tracks: type === 'index' ? index : undefined,
    company: `${company.text}基金`,
    family: code,
    sector,
    isBeforeLaunch: lastDayIndex === undefined && isOneOf(BEFORE_LAUNCH_EVERY),
    firstDayIndex: Math.floor(maxFirstDayIndex * (1 - random.between(0, 1) ** 1.8)),
    lastDayIndex,
    sizeBn: randomSizeBn(random, type),
    yearlyFee: 0,
    trait: randomTrait(random, type),
    managerCount: MANAGER_COUNT,
  };
}

/**
 * A fund depends only on its place, so a larger market starts with the smaller one's funds. After the first ones, the
 * market has the real one's shape: its names, families, categories and ages, with funds that ended or are yet to start.
 */
export function sampleFund(place: number): SampleFund {
  if (place < FIRST_FUND_COUNT) return firstFund(place);
  const round = Math.floor((place - FIRST_FUND_COUNT) / CLASSES.length);
  const own = CLASSES[(place - FIRST_FUND_COUNT) % CLASSES.length];
  const family = familyOf(round * FAMILY_SIZES.length + own.family, codeOf(place - own.place));
  if (FAMILY_SIZES[own.family] === 1) return family;
  const shareClass = SHARE_CLASSES[own.place];
  return {
    ...family,
    code: codeOf(place),
    name: joined(family.name, shareClass),
    formerName: family.formerName && family.formerName + shareClass.text,
    sizeBn: family.sizeBn / (1 + 2 * own.place),
    yearlyFee: own.place === 0 ? 0 : 0.005 - own.place / 1000,
  };
}
