import type { ReactElement } from 'react';
import { useExitIfDeleted } from '@/hooks/user/useMe';
import { useTrades } from '@/hooks/ledger/useTrades';
import { ResumedContentSheet } from '../community/ContentSheet';
import { LearningTasks } from '../learning/LearningTasks';
import { NoticeListener } from '../user/notices/NoticeListener';
import { Preload } from '../onDemand';
import { Toasts } from '../ui/Toasts';
import { Prerender } from './Prerender';

function LedgerSync(): null {
  useTrades();
  return null;
}

/** Work that continues whichever screen is open, such as the ledger's sync. */
export function BackgroundTasks(): ReactElement {
  useExitIfDeleted();
  return (
    <>
      <LedgerSync />
      <NoticeListener />
      <LearningTasks />
      <Preload />
      <Prerender />
      <ResumedContentSheet />
      <Toasts />
    </>
  );
}
