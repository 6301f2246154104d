import type { ReactElement } from 'react';
import { useExitIfDeleted } from '@/hooks/useMe';
import { useTrades } from '@/hooks/useTrades';
import { LearningWatch } from '../learning/LearningWatch';
import { NoticeWatch } from '../notices/NoticeWatch';
import { Preload } from '../onDemand';
import { ScreenStack } from './ScreenStack';

/** Keeps the ledger syncing whichever screen is open. */
function BackgroundSync(): null {
  useTrades();
  useExitIfDeleted();
  return null;
}

export function AppStack(): ReactElement {
  return (
    <>
      <BackgroundSync />
      <NoticeWatch />
      <LearningWatch />
      <Preload />
      <ScreenStack />
    </>
  );
}
