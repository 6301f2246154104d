import { callError } from '../common/calls';

/** Rejects a command from a screen that is out of date, so that it cannot undo what its sender never saw. */
export function requireUnchanged(seen: unknown, stored: unknown): void {
  if (seen !== undefined && seen !== stored)
    throw callError('outdated', 'It has changed since this screen was opened.');
}
