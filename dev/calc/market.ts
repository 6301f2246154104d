import { parseArgs } from 'node:util';
import { gaugesFrom } from '@/backend/market/derive/gauges';
import { epochDay, isoDate } from '@/core/common/dates';
import { bandOf } from '@/core/market/gauges/fearGreed';
import { freshValueOn, type Curve } from '@/core/market/growth';
import { mapValues } from '@/core/common/collections/records';
import { indexAtOrBefore } from '@/core/common/collections/sorted';
import { withFeed } from './feedFolder';
import { dateOf, t, TEXT } from './options';

export const MARKET_USAGE = 'market DATE';

/** The gauges of the benchmark's last close on or before the date, which `date` names. */
export async function market(args: string[]): Promise<object> {
  const { values, positionals } = parseArgs({ args, allowPositionals: true, options: { feed: TEXT } });
  const asked = dateOf('market', positionals.join(' '));
  const { indices, market: gauges } = await withFeed(values.feed, ({ sources, manifest }) =>
    gaugesFrom(sources, manifest.benchmark),
  );
  if (!gauges) throw new Error('The feed has no closes for its benchmark.');
  const { days } = gauges.benchmark.closes;
  if (epochDay(asked) < days[0]) throw new Error(`The benchmark's closes start on ${isoDate(days[0])}.`);

  const day = days[indexAtOrBefore(days, epochDay(asked))];
  const on = (curve: Curve): number | null => freshValueOn(curve, day);
  const fearGreed = on(gauges.fearGreed.fearGreed);
  return {
    date: isoDate(day),
    fearGreed,
    band: fearGreed === null ? null : t(`band.${bandOf(fearGreed)}`).toLowerCase(),
    ...mapValues(gauges.stockBond, on),
    indices: Object.fromEntries(
      indices.map(({ code, curves }) => [code, { pePct: on(curves.pePct), pbPct: on(curves.pbPct) }]),
    ),
  };
}
