import { epochDay, type IsoDate } from '../../common/dates';
import { earliestStart, isCurrent, yearsSince, type FundTenure, type ScoredManager } from './manager';

export interface FundTeam {
  managerIds: string[];
  /** Those who run it now. */
  managers: { id: string; name: string; from: IsoDate | null }[];
  /** The most years that any of them has been a manager, of any fund. */
  tenureYears: number | null;
  /** The most years that any of them has run this fund. */
  yearsOnFund: number | null;
  /** When a manager joined or left after its launch, ascending. */
  managerChanges: IsoDate[];
}

/** One manager's last day and the next one's first are a single change if they are this close. */
const MAX_HANDOVER_DAYS = 14;

function managerChangesOf(tenures: readonly FundTenure[], marketDate: IsoDate): IsoDate[] {
  const starts = tenures.flatMap(({ from, fund }) => (from && from > (fund.facts.inception ?? '') ? from : []));
  const isHandover = (end: IsoDate): boolean =>
    starts.some((start) => Math.abs(epochDay(start) - epochDay(end)) <= MAX_HANDOVER_DAYS);
  const ends = tenures.flatMap(({ to }) => (to && !isHandover(to) ? to : []));
  return [...new Set([...starts, ...ends])].filter((date) => date <= marketDate).sort();
}

/** From all of one fund's tenures, past and present. */
export function fundTeamOf(
  tenures: readonly FundTenure[],
  managers: ReadonlyMap<string, ScoredManager>,
  marketDate: IsoDate,
): FundTeam {
  const team = tenures.flatMap((tenure) => {
    const manager = managers.get(tenure.managerId);
    return manager && isCurrent(tenure, marketDate) ? { manager, from: tenure.from } : [];
  });
  const careers = team.flatMap(({ manager }) => manager.tenureYears ?? []);
  return {
    managerIds: team.map(({ manager }) => manager.id),
    managers: team.map(({ manager: { id, name }, from }) => ({ id, name, from })),
    tenureYears: careers.length === 0 ? null : Math.max(...careers),
    yearsOnFund: yearsSince(earliestStart(team), marketDate),
    managerChanges: managerChangesOf(tenures, marketDate),
  };
}
