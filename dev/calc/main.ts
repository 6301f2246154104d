import { runCommand } from '@/backend/commands/run';
import { calc } from './calc';

runCommand(async () => console.log(JSON.stringify(await calc(process.argv.slice(2)), null, 2)));
