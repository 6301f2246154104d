import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/Menu';

export function NoticeSettingsRow(): ReactElement {
  const { t } = useTranslation();
  return <MenuRow icon="bell" label={t('noticeSettings.title')} onPress={() => router.push('/notifications')} />;
}
