import { parseArgs } from 'node:util';
import { runCommand } from '@/backend/commands/run';
import { typedPath } from '../common/folders';
import { MAX_SAMPLE_FUNDS, USUAL_FUND_COUNT, writeSampleFeed } from './feed';

runCommand(() => {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: { funds: { type: 'string' } } });
  const fundCount = Number(values.funds ?? USUAL_FUND_COUNT);
  if (positionals.length !== 1 || !Number.isInteger(fundCount) || fundCount < 1 || fundCount > MAX_SAMPLE_FUNDS) {
    throw new Error(`Usage: npm run sample -- DIR [--funds 1 to ${MAX_SAMPLE_FUNDS}]`);
  }
  writeSampleFeed(typedPath(positionals[0]), { nowMs: Date.now(), fundCount });
  console.log(`Wrote a market of ${fundCount} funds. Load it with: npm start -- --feed ${positionals[0]}`);
});
