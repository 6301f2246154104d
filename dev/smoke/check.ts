import { messageOf } from '@/backend/common/errors';

export interface Check {
  /** What is true if it passes. */
  name: string;
  /** What to do if it fails. */
  fix: string;
  run: () => Promise<unknown>;
}

/** Prints the outcome, with the error and its fix if there is one, and says whether it passed. */
export async function runCheck({ name, fix, run }: Check): Promise<boolean> {
  try {
    await run();
    console.log(`ok      ${name}`);
    return true;
  } catch (error) {
    console.log(`FAILED  ${name}\n${messageOf(error)}\nFix: ${fix}`.replaceAll('\n', '\n        '));
    return false;
  }
}

/** Runs one probe for each item, and fails with a line for each distinct error that they return. */
export async function probeEach<Item>(
  items: readonly Item[],
  probe: (item: Item) => Promise<string | null>,
): Promise<void> {
  const errors = new Set((await Promise.all(items.map(probe))).filter((error) => error !== null));
  if (errors.size > 0) throw new Error([...errors].join('\n'));
}
