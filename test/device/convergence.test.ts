import {
  array,
  assert,
  asyncProperty,
  boolean,
  constant,
  constantFrom,
  integer,
  nat,
  oneof,
  option,
  record,
  tuple,
} from 'fast-check';
import { expect, test } from 'vitest';
import { deviceOn } from '../support/device';
import { memoryRemoteStore } from '../support/memoryRemoteStore';
import { memoryStorage } from '../support/memoryStorage';
import { buy } from '../support/trades';
import { runsOf } from '../support/runs';

const YEAR_MS = 365 * 86_400_000;
const template = buy('2024-03-01', { amount: 100, nav: 1 });

const who = constantFrom(0, 1);
const edit = record({ kind: constant('edit'), who, id: constantFrom('a', 'b', 'c', 'q'), deletes: boolean() });
const sync = record({
  kind: constant('sync'),
  who,
  // Steps are network crossings and rows written. From this one on, the connection and the process are dead.
  diesAt: option(nat(12), { freq: 2 }),
  // Meanwhile, at this network crossing, somebody edits and the other device syncs.
  meanwhile: option(record({ at: nat(6), edit })),
});
const restart = record({ kind: constant('restart'), who });
const skew = integer({ min: -YEAR_MS, max: YEAR_MS });

function newSimulation(skews) {
  let trueMs = 2 * YEAR_MS;
  const cloud = memoryRemoteStore(() => trueMs);
  const edits = [];
  const running = [null, null];

  const devices = skews.map((skewMs, index) => {
    const dieIfDue = async () => {
      const run = running[index];
      if (run && run.steps++ >= (run.diesAt ?? Infinity)) throw new Error('cut off');
    };
    const cross = async () => {
      const run = running[index];
      if (run?.meanwhile && run.crossings++ === run.meanwhile.at) {
        running[index] = null;
        await act.edit(run.meanwhile.edit, 1);
        await devices[1 - index].sync();
        running[index] = run;
      }
      await dieIfDue();
    };
    return deviceOn(cloud.connect(cross), {
      nowMs: () => trueMs + skewMs,
      storage: memoryStorage({ onStep: dieIfDue }),
    });
  });

  const act = {
    async edit({ who, id, deletes }, afterMs = 1000) {
      trueMs += afterMs;
      const seen = (await devices[who].stored()).find((each) => each.item.id === id);
      // The fee makes every version unique.
      const trade = { ...template, id, fee: edits.length };
      await (deletes ? devices[who].remove(trade) : devices[who].save(trade));
      edits.push({ who, version: { item: trade, deleted: deletes }, overFee: seen?.item.fee });
    },
    async sync(plan) {
      trueMs += 1000;
      running[plan.who] = { ...plan, steps: 0, crossings: 0 };
      await devices[plan.who].sync().catch((error) => expect(error.message).toBe('cut off'));
      running[plan.who] = null;
    },
    restart: ({ who }) => devices[who].restart(),
  };
  return { cloud, devices, edits, act };
}

const byId = (versions) => new Map(versions.map(({ item, deleted }) => [item.id, { item, deleted }]));

test('two devices converge and lose no trade, whatever the order of edits, restarts and disconnections', async () => {
  const converges = async (skews, steps) => {
    const { cloud, devices, edits, act } = newSimulation(skews);
    for (const step of steps) await act[step.kind](step);
    for (const index of [0, 1, 0]) await devices[index].sync();

    const lastWrites = byId(edits.map((each) => each.version));
    expect(byId(cloud.trades())).toEqual(lastWrites);
    for (const [index, device] of devices.entries()) {
      const stored = await device.stored();
      expect(byId(stored)).toEqual(lastWrites);
      expect(stored.filter((each) => each.unsent)).toEqual([]);

      // A device's last word on a trade won, was knowingly replaced, or waits there in a notice.
      const lastWords = byId(edits.filter((each) => each.who === index).map((each) => each.version));
      const wasSeen = ({ item }) =>
        lastWrites.get(item.id).item === item || edits.some((each) => each.overFee === item.fee);
      const unseen = [...lastWords.values()].filter((version) => !version.deleted && !wasSeen(version));
      expect(await device.notices()).toEqual(expect.arrayContaining(unseen));
    }
  };
  const steps = array(oneof(edit, sync, edit, sync, restart), { maxLength: 30, size: 'max' });
  await assert(asyncProperty(tuple(skew, skew), steps, converges), { seed: 4, numRuns: runsOf(500) });
});
