import type { IsoDate } from '../../common/dates';
import type { IndexLevel } from './wishes';

interface AboutFund {
  fundCode: string;
  fundName: string;
}

export type AlertNews = { kind: 'alert' } & (
  | (AboutFund & { about: 'manager'; joined: string[]; left: string[] })
  | (AboutFund & { about: 'dividend'; date: IsoDate; dividendE8: number })
  | { about: 'fearGreed'; date: IsoDate; reading: number }
  | (IndexLevel & { about: 'index'; date: IsoDate; indexName: string; reading: number })
);
