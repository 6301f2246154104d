import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTrades } from '@/hooks/useTrades';
import { useMotion } from '@/stores/motion';
import { LearningWatch } from '../learning/LearningWatch';
import { NoticeWatch } from '../notices/NoticeWatch';
import { Preload } from '../onDemand';

/** Keeps the ledger syncing whichever screen is open. */
function BackgroundSync(): null {
  useTrades();
  return null;
}

export function AppStack(): ReactElement {
  const isStill = useMotion((state) => state.isReduced);
  return (
    <>
      <BackgroundSync />
      <NoticeWatch />
      <LearningWatch />
      <Preload />
      <Stack screenOptions={{ headerShown: false, animation: isStill ? 'none' : 'default' }} />
    </>
  );
}
