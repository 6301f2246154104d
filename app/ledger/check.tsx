import type { ReactElement } from 'react';
import { DataFrame } from '@/components/frame/DataFrame';
import { LedgerScreen } from '@/components/ledger/LedgerScreen';
import { CheckTally, PlatformCheckList } from '@/components/ledger/moveIn/PlatformCheckList';
import { useTranslation } from '@/hooks/common/useTranslation';
import { usePlatformCheck } from '@/hooks/ledger/moveIn/usePlatformCheck';

export default function PlatformCheckRoute(): ReactElement {
  const { t } = useTranslation();
  const source = usePlatformCheck();
  const rows = source.data?.rows ?? [];
  return (
    <LedgerScreen title={t('platformCheck.title')} footer={rows.length > 0 && <CheckTally rows={rows} />}>
      <DataFrame source={source} skeleton={['line', 'control', 'card', 'card']}>
        {(check) => <PlatformCheckList check={check} />}
      </DataFrame>
    </LedgerScreen>
  );
}
