import type { FundType } from '@/core/funds/fund';
import { randomFor } from './random';
import { FLAT_THEME, joined, PLACES, SECTORS, SHARE_CLASSES, THEMES, TREES, type Word } from './words';

export interface SampleFund {
  code: string;
  name: Word;
  type: FundType;
  company: string;
  /** The code of its first share class. Classes share their investments, and differ only in fees. */
  family: string;
  sector: number;
  firstTurn: number;
  sizeBn: number;
  yearlyFee: number;
  trait: 'flat' | 'defensive' | 'paysDividends' | 'splits' | null;
}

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

const USUAL_TRAITS: Partial<Record<FundType, SampleFund['trait']>> = { index: 'splits', equity: 'defensive' };

/** Late in 2025, which leaves some funds too young for the three-year figures. */
const LATEST_FIRST_TURN = 2900;

/** Funds are dealt out to this many companies at a time, a round of themes each, so that few share a name. */
const COMPANIES_AT_A_TIME = 31;
const FUNDS_PER_COMPANY = 3;
const C_CLASS_EVERY = 5;

function codeOf(place: number): string {
  return String(1 + place * 47).padStart(6, '0');
}

function firstClass(place: number): SampleFund {
  const code = codeOf(place);
  const random = randomFor(`fund ${code}`);
  const type = TYPE_ROUND[place % TYPE_ROUND.length];
  const isFirstRound = place < TYPE_ROUND.length;
  const usualTrait = USUAL_TRAITS[type] ?? 'paysDividends';
  const trait = isFirstRound ? (FIRST_TRAITS[place] ?? null) : random.chance(0.3) ? usualTrait : null;

  const deal = Math.floor(place / COMPANIES_AT_A_TIME);
  const house = (place % COMPANIES_AT_A_TIME) + COMPANIES_AT_A_TIME * Math.floor(deal / FUNDS_PER_COMPANY);
  const company = joined(TREES[house % TREES.length], PLACES[(house + Math.floor(house / 80)) % PLACES.length]);
  const sector = Math.floor(random.between(0, SECTORS.length));
  const subject = ['equity', 'hybrid', 'index'].includes(type) ? [SECTORS[sector]] : [];
  return {
    code,
    name: joined(
      company,
      ...subject,
      trait === 'flat' ? FLAT_THEME : THEMES[type][(deal + house) % THEMES[type].length],
    ),
    type,
    company: `${company.text}基金`,
    family: code,
    sector,
    firstTurn: isFirstRound || random.chance(0.5) ? 0 : Math.floor(random.between(0, LATEST_FIRST_TURN)),
    sizeBn: Math.exp(random.normal() * 1.2 + (type === 'money' ? 3 : 0.5)),
    yearlyFee: 0,
    trait,
  };
}

function isCClass(place: number): boolean {
  return place > TYPE_ROUND.length && place % C_CLASS_EVERY === 0;
}

/** A fund depends only on its place, so a larger market starts with the smaller one's funds. */
export function sampleFund(place: number): SampleFund {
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
