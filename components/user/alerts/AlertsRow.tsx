import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { MenuRow } from '@/components/ui/Menu';
import { useTranslation } from '@/hooks/common/useTranslation';

export function AlertsRow(): ReactElement {
  const { t } = useTranslation();
  return <MenuRow icon="activity" label={t('alerts.title')} onPress={() => router.push('/alerts')} />;
}
