import type { IsoDate } from '../../common/dates';
import type { IndexLevel } from './subscriptions';

interface AboutFund {
  fundCode: string;
  fundName: string;
}

export type AlertPayload = { kind: 'alert' } & (
  | (AboutFund & { about: 'manager'; joined: string[]; left: string[] })
  | (AboutFund & { about: 'dividend'; date: IsoDate; dividendE8: number })
  | { about: 'fearGreed'; date: IsoDate; reading: number }
  | (IndexLevel & { about: 'index'; date: IsoDate; indexName: string; reading: number })
);
