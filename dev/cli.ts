export { runCommand } from '@/backend/commands/run';
