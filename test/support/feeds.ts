import { isoDate } from '@/core/common/dates';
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
    'indexCode,date,close,pe,pb',
    '000300,2023-08-01,4000,10,1.2',
    '000300,2024-03-04,4200,12.5,1.3',
    '000905,2024-03-04,6000,,',
  ),
  'bond_yields.csv': csv('date,bond10y', '2023-08-01,2.7', '2024-03-01,2.5'),
  'quotes.csv': csv(
    'kind,code,price,changePct,at',
    'stock,000300,9.9,1,2024-03-05T10:30:00+08:00',
    'index,000300,4221,0.5,2024-03-05T10:30:00+08:00',
  ),
  'managers.csv': csv('id,name,company,careerStart', 'm1,王磊,松岳基金,2014-03-04', 'm2,王磊,柏川基金,'),
  'tenures.csv': csv('managerId,fundCode,from,to', 'm1,000001,2024-01-02,', 'm2,000002,,'),
  'holdings.csv': csv(
    'fundCode,reportDate,stockCode,stockName,weightPct',
    '000001,2023-09-30,600001,旧股,9',
    '000001,2023-12-31,600002,岳松食品,8.5',
    '000001,2023-12-31,BRK/B,Berkshire,2',
  ),
  'institutions.csv': csv('id,name', 'linhai,林海养老投资'),
  'institution_holdings.csv': csv(
    'institutionId,reportDate,stockCode,stockName,shares',
    'linhai,2023-09-30,600001,旧股,500',
    'linhai,2023-12-31,600002,岳松食品,1000',
  ),
  'news.csv': csv(
    'id,title,body,source,publishedAt',
    'n/1,收评,"第一段',
    '',
    '第二段",样本财讯,2024-03-04T16:00:00+08:00',
  ),
  'estimates.csv': csv('fundCode,date,nav,at', '000001,2024-03-05,1.01,2024-03-05T10:30:00+08:00'),
};

export const SMALL_FEED_NOW_MS = Date.parse('2024-03-05T10:35:00+08:00');
