import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertSettings } from '@/components/user/alerts/AlertSettings';
import { DataFrame } from '@/components/frame/DataFrame';
import { LedgerScreen } from '@/components/ledger/LedgerScreen';
import { useAlertWishes } from '@/hooks/user/useAlertWishes';

export default function AlertsRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <LedgerScreen title={t('alerts.title')} parent="/me" subject="alerts">
      <DataFrame source={useAlertWishes()} bones={['line', 'card', 'line', 'row']}>
        {(view) => <AlertSettings view={view} />}
      </DataFrame>
    </LedgerScreen>
  );
}
