import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { calc as runCalc } from '@/dev/calc/calc';
import { freePorts } from '@/dev/emulators/ports';
import { smallFeed } from '../support/feeds';
import { publishFeed, scratchFolder } from '../support/scratch';

function run(script, args, env = {}) {
  const { status, stdout, stderr } = spawnSync(process.execPath, ['--import', 'tsx', script, ...args], {
    encoding: 'utf8',
    env: { ...process.env, ...env },
  });
  return { status, stdout, stderr };
}

const oneSentence = (words) => ({
  status: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^.*${words}.*\n$`)),
});

describe('calc', () => {
  const withFeed = (args) => [...args.split(' '), '--feed', publishFeed(scratchFolder(), smallFeed)];
  const calc = (args) => runCalc(withFeed(args));

  test('as a command, prints JSON, or one sentence on standard error', () => {
    expect(JSON.parse(run('dev/calc/main.ts', withFeed('market 2024-03-04')).stdout)).toMatchObject({ spread: 5.5 });
    expect(run('dev/calc/main.ts', withFeed('market 2001-01-01'))).toEqual(oneSentence('start on 2023-08-01'));
  });

  test("prints a backtest's five figures, with a dividend and a split counted", async () => {
    const figures = await calc('backtest 000001:100 --from 2024-01-02 --to 2024-03-04');
    expect(Object.keys(figures)).toEqual([
      'cumulativeReturn',
      'annualisedReturn',
      'volatility',
      'maxDrawdown',
      'sharpe',
      'afterFees',
      'feesPaid',
      'turnover',
      'codesWithoutFees',
    ]);
    expect(figures.cumulativeReturn).toBeCloseTo((1.6 / 1.5) * (2 / 1.5) - 1, 12);
  });

  test("prints a log's record, up to its closing, and names a line whose weights are wrong", async () => {
    const file = path.join(scratchFolder(), 'log.csv');
    writeFileSync(file, 'at,fundCode,weight\n2024-03-01 10:00,,\n2024-01-31T10:00:00+08:00,000001,100\n');
    expect(await calc(`record ${file}`)).toMatchObject({
      return: expect.closeTo(2 / 1.5 - 1, 9),
      valuedOn: '2024-03-04',
    });
    writeFileSync(file, 'at,fundCode,weight\n2024-01-31,000001,60\n');
    await expect(calc(`record ${file}`)).rejects.toThrow('Line 2: The weights must total 100%');
  });

  test("prints a fund's benchmark and no score while it is young, and finds it by its name's characters", async () => {
    expect(await calc('fund 000001')).toMatchObject({ benchmark: '000300', score: null, gainOdds1y: null });
    await expect(calc('fund 999999')).rejects.toThrow('no fund 999999');
    expect((await calc('search 松岳股票')).families).toEqual(['000001']);
  });

  test('prints a DCA plan in yuan', async () => {
    const figures = await calc('dca 000001 --amount 1,500 --every monthly --from 2024-01-02 --to 2024-02-01');
    expect(figures).toMatchObject({ buys: 1, invested: 1500, finalValue: 1600 });
  });

  test("prints a file's holdings in yuan and its refused rows, and names the option that settles a doubt", async () => {
    const file = path.join(scratchFolder(), 'trades.csv');
    writeFileSync(file, 'date,code,type,amount\n01/02/2024,1,buy,"1,500"\n03/04/2024,1,sell,9000\n');
    await expect(calc(`ledger ${file}`)).rejects.toThrow(/line 2[^]*--dates mdy/);
    expect(await calc(`ledger ${file} --dates mdy`)).toEqual({
      holdings: {
        '000001': {
          units: 2000,
          cost: 1500,
          marketValue: 2000,
          profit: 600,
          cashDividends: 100,
          fees: 0,
          mostInvested: 1500,
        },
      },
      refused: [{ row: 3, reason: expect.stringContaining('only 2,000.00 units were held') }],
    });
  });

  test("prints the market's gauges, with null for what is missing", async () => {
    expect(await calc('market 2024-03-04')).toMatchObject({
      fearGreed: null,
      band: null,
      spread: 5.5,
      indices: { '000300': { pePct: 100 }, '000905': { pePct: null } },
    });
  });

  test.each([
    ['dca 000001 --amount 0 --every monthly --from 2024-01-02 --to 2024-03-04', 'above zero'],
    ['dca 000001 --amount 10 --every monthly --from 2020-01-02 --to 2024-03-04', 'begin on 2023-08-01'],
    ['backtest 000001:50 --from 2024-01-02 --to 2024-03-04', 'weights must total 100%'],
    ['backtest 000001:100 --from 2020-01-02 --to 2024-03-04', 'earliest common date is 2023-08-01'],
    ['backtest 999999:100 --from 2024-01-02 --to 2024-03-04', 'no fund 999999'],
    ['backtest 000001:100 --from 01/02/2024 --to 2024-03-04', 'YYYY-MM-DD'],
  ])('refuses %s', async (args, words) => {
    await expect(calc(args)).rejects.toThrow(words);
  });
});

describe('npm start says in one sentence', () => {
  const withJava = (version) => {
    const folder = scratchFolder();
    writeFileSync(path.join(folder, 'java'), `#!/bin/sh\necho 'openjdk version "${version}"' >&2`, { mode: 0o755 });
    return { PATH: folder };
  };

  test('that Java is missing or too old', () => {
    expect(run('dev/start.ts', [], { PATH: scratchFolder() })).toEqual(oneSentence('need Java 17'));
    expect(run('dev/start.ts', [], withJava('1.8.0_292'))).toEqual(oneSentence('need Java 17'));
  });

  test('that a port is taken', async () => {
    const ports = await freePorts();
    const otherServer = createServer().listen(ports.firestore, '127.0.0.1');
    onTestFinished(() => void otherServer.close());
    await once(otherServer, 'listening');
    expect(run('dev/start.ts', ['--port', String(ports.app)], withJava('21.0.1'))).toEqual(
      oneSentence(`Port ${ports.firestore} is taken`),
    );
  });

  test('that a folder is not a feed', () => {
    expect(run('dev/start.ts', ['--feed', scratchFolder()])).toEqual(oneSentence('no manifest.json'));
  });
});
