import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TargetScreen } from '@/components/ledger/target/TargetScreen';

export default function TargetRoute(): ReactElement {
  return <TargetScreen offeredKey={useLocalSearchParams<{ portfolio?: string }>().portfolio} />;
}
