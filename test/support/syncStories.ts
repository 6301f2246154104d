import { expect, test } from 'vitest';
import { deviceOn } from './device';
import { marketOf } from './market';
import { buy, holdingIn, sell } from './trades';

const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;

/** The stories of sync, told once against the stand-in cloud and once against Firestore with its rules. */
export function testSyncStories(newCloud) {
  const bought = buy('2024-03-01', { units: 100, nav: 1 });

  /** Two devices that share `bought`. `editAgo` makes an edit as if some minutes back, while offline. */
  async function pair(skews = [0, 0]) {
    const cloud = await newCloud();
    const devices = skews.map((skewMs) => {
      let agoMs = 0;
      const device = deviceOn(cloud, { nowMs: () => Date.now() + skewMs - agoMs });
      const editAgo = async (minutes, trade) => {
        agoMs = minutes * MINUTE_MS;
        await (trade ? device.save(trade) : device.remove(bought));
        agoMs = 0;
      };
      return { ...device, editAgo };
    });
    await devices[0].editAgo(60, bought);
    for (const device of devices) await device.sync();
    return devices;
  }
  const syncAll = async (...devices) => {
    for (const device of devices) await device.sync();
  };

  test('three trades in the cloud and an empty device give three on both', async () => {
    const cloud = await newCloud();
    const [old, fresh] = [deviceOn(cloud), deviceOn(cloud)];
    await old.save(bought, buy('2024-03-04', { amount: 100 }), sell('2024-03-05', { units: 1 }));
    await syncAll(old, fresh, old);
    expect(await fresh.trades()).toHaveLength(3);
    expect(await fresh.trades()).toEqual(await old.trades());
  });

  test.each(['first', 'second'])(
    'the later edit wins, and the loser keeps a notice, when the loser syncs %s',
    async (turn) => {
      const [loser, winner] = await pair();
      await loser.editAgo(10, { ...bought, fee: 1 });
      await winner.editAgo(5, { ...bought, fee: 2 });
      await (turn === 'first' ? syncAll(loser, winner, loser) : syncAll(winner, loser, winner));

      expect([await loser.trades(), await winner.trades()]).toMatchObject([[{ fee: 2 }], [{ fee: 2 }]]);
      expect([await loser.notices(), await winner.notices()]).toMatchObject([[{ item: { fee: 1 } }], []]);
    },
  );

  test('"Restore mine" brings the lost version back on both devices, and ends the notice', async () => {
    const [loser, winner] = await pair();
    await loser.editAgo(10, { ...bought, fee: 1 });
    await winner.editAgo(5, null);
    await syncAll(winner, loser);
    await loser.save((await loser.notices())[0].item);
    await syncAll(loser, winner);
    expect([await winner.trades(), await winner.notices(), await loser.notices()]).toMatchObject([
      [{ fee: 1 }],
      [],
      [],
    ]);
  });

  test('an edit made in sight of the last one raises no notice', async () => {
    const [phone, tablet] = await pair();
    await tablet.save({ ...bought, fee: 3 });
    await syncAll(tablet, phone);
    expect([await phone.trades(), await phone.notices()]).toMatchObject([[{ fee: 3 }], []]);
  });

  test('a clock that is a year fast wins nothing, and one a year slow loses nothing', async () => {
    const [fast, slow] = await pair([YEAR_MS, -YEAR_MS]);
    await fast.editAgo(10, { ...bought, fee: 1 });
    await slow.editAgo(5, { ...bought, fee: 2 });
    await syncAll(fast, slow, fast);
    expect(await fast.trades()).toMatchObject([{ fee: 2 }]);
  });

  test('a deleted trade does not come back from the other device', async () => {
    const [phone, tablet] = await pair();
    await phone.remove(bought);
    await syncAll(phone, tablet, phone);
    expect([await phone.trades(), await tablet.trades()]).toEqual([[], []]);
  });

  test('80 of 100 sold on each of two devices keeps both sells, and one needs attention', async () => {
    const [phone, tablet] = await pair();
    await phone.save(sell('2024-03-04', { units: 80, nav: 1 }));
    await tablet.save(sell('2024-03-05', { units: 80, nav: 1 }));
    await syncAll(phone, tablet, phone);
    expect(await phone.trades()).toEqual(await tablet.trades());
    expect(holdingIn(marketOf([['2024-03-01', 1]]), await phone.trades())).toMatchObject({
      unitsE2: 2000,
      oversoldCount: 1,
    });
  });

  test('an outbox larger than one flush arrives whole', async () => {
    const [phone, tablet] = await pair();
    await phone.save(...Array.from({ length: 205 }, () => buy('2024-03-04', { amount: 100, nav: 1 })));
    await syncAll(phone, tablet);
    expect(await tablet.trades()).toHaveLength(206);
  });
}
