import { messageOf } from '../common/errors';

/** Runs a command's main function. A failure is one sentence on standard error and exit status 1, with no stack. */
export function runCommand(main: () => Promise<void> | void): void {
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      console.error(messageOf(error));
      process.exitCode = 1;
    });
}
