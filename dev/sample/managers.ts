import type { Timeline } from './calendar';
import type { SampleFund } from './fund';
import { randomFor } from './random';
import type { Row } from './table';
import { GIVEN_NAMES, SURNAMES } from './words';

const MANAGERS_PER_DESK = 3;

/** A company has one desk for bonds and cash, and one for everything else. */
function managerOf(fund: SampleFund, seat: number): Row {
  const desk = fund.type === 'bond' || fund.type === 'money' ? 'fixed income' : 'stocks';
  const random = randomFor(`manager ${fund.company} ${desk} ${seat % (fund.managerCount ?? MANAGERS_PER_DESK)}`);
  return {
    id: `m${Math.floor(random.between(1e9, 5e9))}`,
    name: random.pick(SURNAMES) + random.pick(GIVEN_NAMES) + (random.chance(0.6) ? random.pick(GIVEN_NAMES) : ''),
    company: fund.company,
    careerStart: `${Math.floor(random.between(2003, 2014))}-07-01`,
  };
}

export function sampleManagers(
  funds: SampleFund[],
  { dates, publishedDayIndex }: Timeline,
): { managers: Row[]; tenures: Row[] } {
  const managers = new Map<unknown, Row>();
  const tenures: Row[] = [];
  for (const fund of funds) {
    const random = randomFor(`tenures ${fund.family}`);
    // The last tenure of a fund that has ended stays open, as it does in real feeds.
    const lastDayIndex = Math.min(publishedDayIndex, fund.lastDayIndex ?? Infinity);
    for (let dayIndex = fund.firstDayIndex, seat = Number(fund.family); dayIndex <= lastDayIndex; seat++) {
      const manager = managerOf(fund, seat);
      const handover = dayIndex + Math.floor(random.between(500, 3000));
      managers.set(manager.id, manager);
      tenures.push({
        managerId: manager.id,
        fundCode: fund.code,
        from: dates[dayIndex],
        to: handover <= lastDayIndex ? dates[handover - 1] : '',
      });
      dayIndex = handover;
    }
  }
  return { managers: [...managers.values()], tenures };
}
