import type { FundType } from '@/core/funds/fund';
import { USUAL_CATEGORIES } from './categories';
import { codeOf, companyAt, MAX_FIRST_DAY_INDEX, randomSizeBn, randomTrait, type SampleFund } from './fund';
import { sectorIndex } from './indices';
import { randomFor } from './random';
import { FLAT_THEME, joined, SECTORS, SHARE_CLASSES, THEMES } from './words';

/** The order in which types come round, so that even a tiny market has all six. */
const TYPE_ROUND: FundType[] = [
  'equity',
  'bond',
  'hybrid',
  'index',
  'money',
  'qdii',
  'bond',
  'hybrid',
  'equity',
  'index',
  'hybrid',
  'bond',
  'hybrid',
];

/** The first round of funds is as old as the market, and has every trait in it. */
const FIRST_TRAITS: Partial<Record<number, SampleFund['trait']>> = {
  1: 'paysDividends',
  3: 'splits',
  6: 'flat',
  8: 'defensive',
};

/** Funds are dealt out to this many companies at a time, a round of themes each, so that few share a name. */
const COMPANIES_AT_A_TIME = 31;
const FUNDS_PER_COMPANY = 3;
const C_CLASS_EVERY = 5;

function firstClass(place: number): SampleFund {
  const code = codeOf(place);
  const random = randomFor(`fund ${code}`);
  const type = TYPE_ROUND[place % TYPE_ROUND.length];
  const isFirstRound = place < TYPE_ROUND.length;
  const trait = isFirstRound ? (FIRST_TRAITS[place] ?? null) : randomTrait(random, type);

  const round = Math.floor(place / COMPANIES_AT_A_TIME);
  const companyNumber = (place % COMPANIES_AT_A_TIME) + COMPANIES_AT_A_TIME * Math.floor(round / FUNDS_PER_COMPANY);
  const company = companyAt(companyNumber);
  const sector = Math.floor(random.between(0, SECTORS.length));
  const subject = ['equity', 'hybrid', 'index'].includes(type) ? [SECTORS[sector]] : [];
  return {
    code,
    name: joined(
      company,
      ...subject,
      trait === 'flat' ? FLAT_THEME : THEMES[type][(round + companyNumber) % THEMES[type].length],
    ),
    type,
    company: `${company.text}基金`,
    family: code,
    category: USUAL_CATEGORIES[type],
    tracks: type === 'index' ? sectorIndex(sector) : undefined,
    sector,
    firstDayIndex: isFirstRound || random.chance(0.5) ? 0 : Math.floor(random.between(0, MAX_FIRST_DAY_INDEX)),
    sizeBn: randomSizeBn(random, type),
    yearlyFee: 0,
    trait,
  };
}

function isCClass(place: number): boolean {
  return place > TYPE_ROUND.length && place % C_CLASS_EVERY === 0;
}

/** The market's first funds take turns by type, so that even the smallest sample has enough of each to score. */
export function firstFund(place: number): SampleFund {
  const [classA, classC] = SHARE_CLASSES;
  if (!isCClass(place)) {
    const fund = firstClass(place);
    return isCClass(place + 1) ? { ...fund, name: joined(fund.name, classA) } : fund;
  }
  const sibling = firstClass(place - 1);
  return {
    ...sibling,
    code: codeOf(place),
    name: joined(sibling.name, classC),
    sizeBn: sibling.sizeBn / 3,
    yearlyFee: 0.004,
  };
}
