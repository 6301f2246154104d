import { onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule, type ScheduleFunction, type ScheduleOptions } from 'firebase-functions/scheduler';
import { FUNCTIONS_REGION } from '@/core/common/documents/paths';
import { JOB_TIMEOUT_SECONDS } from '../market/jobs/lease';

/** The cap on instances is also a cap on the bill. */
export const DEFAULT_FUNCTION_OPTIONS = { region: FUNCTIONS_REGION, maxInstances: 10 } as const;

/** Functions that deploy together, each named `group-function`. */
export type FunctionGroup = Record<string, object>;

export interface DocumentChange<Doc> {
  path: string;
  params: Record<string, string>;
  before: Doc | undefined;
  after: Doc | undefined;
}

/** An event is retried until it succeeds, and may repeat or come late, so a handler must be safe to run again. */
export function onWrite<Doc>(document: string, handle: (write: DocumentChange<Doc>) => Promise<unknown>): object {
  return onDocumentWritten({ ...DEFAULT_FUNCTION_OPTIONS, document, retry: true, timeoutSeconds: 540 }, (event) =>
    handle({
      path: event.document,
      params: event.params,
      before: event.data?.before.data() as Doc | undefined,
      after: event.data?.after.data() as Doc | undefined,
    }),
  );
}

/** `schedule` is a cron line on Shanghai's clock. */
export function onShanghaiSchedule(
  schedule: string,
  run: () => Promise<void>,
  options: Partial<ScheduleOptions> = {},
): ScheduleFunction {
  const usual = { ...DEFAULT_FUNCTION_OPTIONS, maxInstances: 1, timeoutSeconds: JOB_TIMEOUT_SECONDS };
  return onSchedule({ ...usual, schedule, timeZone: 'Asia/Shanghai', ...options }, run);
}
