import type { ReactElement } from 'react';
import { AlertSettings } from '@/components/user/alerts/AlertSettings';
import { DataFrame } from '@/components/frame/DataFrame';
import { LedgerScreen } from '@/components/ledger/LedgerScreen';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useAlertSubscriptions } from '@/hooks/user/useAlertSubscriptions';

export default function AlertsRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <LedgerScreen title={t('alerts.title')} parent="/me" subject="alerts">
      <DataFrame source={useAlertSubscriptions()} skeleton={['line', 'card', 'line', 'row']}>
        {(view) => <AlertSettings view={view} />}
      </DataFrame>
    </LedgerScreen>
  );
}
