import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DcaEditor } from '@/components/portfolios/dca/DcaEditor';
import { dcaEntryOfLink, type DcaLink } from '@/core/portfolios/dca/dcaEntry';

export default function DcaRoute(): ReactElement {
  return <DcaEditor initial={dcaEntryOfLink(useLocalSearchParams<DcaLink>())} />;
}
