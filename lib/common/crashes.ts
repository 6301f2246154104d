import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { crashReportOf, REPORT_CRASH } from '@/core/common/crashReport';
import { callServer } from './firebase/calls';

const MAX_REPORTS_PER_LAUNCH = 5;

const reported = new Set<string>();

/** Sends a crash to the functions' log, once however often it repeats. It never fails. */
export async function reportCrash(error: unknown): Promise<void> {
  const report = crashReportOf(error, {
    version: Constants.expoConfig?.version ?? 'unknown',
    platform: Platform.OS === 'web' ? 'web' : `${Platform.OS} ${Platform.Version}`,
  });
  const key = `${report.message} ${report.frames.at(0)}`;
  if (reported.has(key) || reported.size >= MAX_REPORTS_PER_LAUNCH) return;
  reported.add(key);
  await callServer(REPORT_CRASH, report).catch(() => reported.delete(key));
}
