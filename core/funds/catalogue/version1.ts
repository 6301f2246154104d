import { plusMonths, type IsoDate } from '../../common/dates';
import type { Columns } from './catalogue';

/** A shard as releases up to 0.2.1 stored it. It serves a device until that is online, and a server until its next import. */
export interface Version1ShardDoc {
  marketDate: IsoDate;
  packed: string;
}

/** It does not say which funds are silent. No holiday lasts a month, so a fund that far behind is. */
export function unpackVersion1Shard({ marketDate, packed }: Version1ShardDoc): Partial<Columns> {
  const columns = JSON.parse(packed) as Partial<Columns>;
  const monthBefore = plusMonths(marketDate, -1);
  return { ...columns, isSilent: columns.navDate?.map((date) => date !== null && date < monthBefore) };
}
