import type { Call } from './documents/call';

export const MAX_CRASH_TEXT_LENGTH = 200;
export const MAX_CRASH_FRAMES = 20;

export interface CrashReport {
  /** The app's version. */
  version: string;
  /** The system and its version, such as "android 35". */
  platform: string;
  message: string;
  /** The stack, innermost first, as "function (file:line:column)". */
  frames: string[];
}

export const REPORT_CRASH: Call<CrashReport> = { name: 'reportCrash' };

/** Engines quote the input that they choked on, and also the name of a property, which is code. */
const QUOTED = /((?:property|reading) '[a-z_]\w*')|(["'`“])[^]*(?:\2|”)/gi;
const PLAIN_WORD = /^[('"]*[a-z_$]+(?:\.[a-z_$]+)*[)'".,:;]*$/i;

/** Leaves only plain words, so that no amount, fund code, date, id, address or typed text is sent. */
function withoutData(message: string): string {
  const [firstLine] = message.slice(0, 10 * MAX_CRASH_TEXT_LENGTH).split('\n');
  const words = firstLine.replace(QUOTED, (_, property?: string) => property ?? '…').split(/\s+/);
  // A production build of React gives only its error's number.
  return words.map((word) => (PLAIN_WORD.test(word) || /^#\d{1,3};$/.test(word) ? word : '…')).join(' ');
}

/** Hermes and Chrome write "at name (path:1:2)", and Safari and Firefox "name@path:1:2". Folders are left out. */
function frameOf(line: string): string[] {
  const name = /^\s*(?:at (?:async |new )?([\w$.<>]+) \(|([\w$.<>]*)@|at )/.exec(line);
  const place = /\/?([\w.-]+\.(?:js|jsbundle|bundle))(?:\?[^:]*)?(:\d+:\d+)\)?$/.exec(line);
  return name && place ? [`${name[1] || name[2] || 'anonymous'} (${place[1]}${place[2]})`] : [];
}

export function crashReportOf(error: unknown, app: Pick<CrashReport, 'version' | 'platform'>): CrashReport {
  const { name, message, stack = '' } = error instanceof Error ? error : { name: typeof error, message: 'was thrown' };
  const shortened = (text: string): string => text.slice(0, MAX_CRASH_TEXT_LENGTH);
  const lines = stack.replace(message, '').split('\n');
  return {
    ...app,
    message: shortened(withoutData(`${name}: ${message}`)),
    frames: lines.flatMap(frameOf).slice(0, MAX_CRASH_FRAMES).map(shortened),
  };
}
