import path from 'node:path';

/** npm runs every script from the project's root. */
export const ROOT = process.cwd();

/** Everything that local runs generate or save. Deleting it starts afresh. */
export function localPath(...parts: string[]): string {
  return path.join(ROOT, '.local', ...parts);
}

export const SAMPLE_FEED = localPath('sample', 'feed');

/** A path from the command line means what it meant in the folder where it was typed. */
export function typedPath(typed: string): string {
  return path.resolve(process.env.INIT_CWD ?? ROOT, typed);
}
