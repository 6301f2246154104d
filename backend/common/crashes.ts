import { write } from 'firebase-functions/logger';
import { z } from 'zod';
import { MAX_CRASH_FRAMES, MAX_CRASH_TEXT_LENGTH, type CrashReport } from '@/core/common/crashReport';
import { MINUTE_MS } from '@/core/common/dates';

export const MAX_CRASHES_PER_MINUTE = 30;

const text = z.string().max(MAX_CRASH_TEXT_LENGTH);

export const crashReportSchema: z.ZodType<CrashReport> = z.object({
  version: z.string().max(20),
  platform: z.string().max(20),
  message: text,
  frames: z.array(text).max(MAX_CRASH_FRAMES),
});

/** Logs the app's crashes, without who sent them. The count is kept in memory, so the function has one instance. */
export function newCrashLogger(clock: () => number): (report: CrashReport) => null {
  let current = { minute: 0, count: 0 };
  return ({ message, frames, ...app }) => {
    const minute = Math.floor(clock() / MINUTE_MS);
    if (minute !== current.minute) current = { minute, count: 0 };
    if (++current.count <= MAX_CRASHES_PER_MINUTE)
      write({ severity: 'ERROR', message: [message, ...frames].join('\n    at '), appCrash: app });
    return null;
  };
}
