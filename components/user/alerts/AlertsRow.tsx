import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/Menu';

export function AlertsRow(): ReactElement {
  const { t } = useTranslation();
  return <MenuRow icon="activity" label={t('alerts.title')} onPress={() => router.push('/alerts')} />;
}
