import { isoDate } from '@/core/dates';
import { weekdays } from './market';

export const NAV_HEADER = 'fundCode,date,nav,dividend,split,dailyReturnPct';

export const csv = (...lines) => `${lines.join('\n')}\n`;

export const calendarCsv = (from, to) => csv('date', ...weekdays(from, to).map(isoDate));

/** A small feed's files by path: an equity fund that pays and splits, a money fund and a benchmark. */
export const smallFeed = {
  'calendar.csv': calendarCsv('2023-08-01', '2024-12-31'),
  'funds.csv': csv(
    'code,name,type,inception,sizeBn,company,initials',
    '000001,松岳成长股票,equity,2023-08-01,1.5,松岳基金,SYCZGP',
    '000002,柏川现金宝货币,money,2024-03-01,,,',
  ),
  'nav/000001.csv': csv(
    'fundCode,date,nav,accNav,dividend,split',
    '000001,2023-08-01,1.2,1.2,,',
    '000001,2024-01-02,1.5,1.5,,',
    '000001,2024-02-01,1.5,1.6,0.1,',
    '000001,2024-03-01,0.9,1.9,,2',
    '000001,2024-03-04,1,2.1,,',
  ),
  'nav/000002.csv': csv(
    'fundCode,date,nav,incomePer10k',
    '000002,2024-03-01,1,0.5',
    '000002,2024-03-03,1,1',
    '000002,2024-03-04,1,0.5',
  ),
  'indices.csv': csv('code,name', '000300,样本300', '000905,样本500'),
  'index_days.csv': csv(
    'indexCode,date,close',
    '000300,2023-08-01,4000',
    '000300,2024-03-04,4200',
    '000905,2024-03-04,6000',
  ),
  'estimates.csv': csv('fundCode,date,nav,at', '000001,2024-03-05,1.01,2024-03-05T10:30:00+08:00'),
};

export const SMALL_FEED_NOW_MS = Date.parse('2024-03-05T10:35:00+08:00');
