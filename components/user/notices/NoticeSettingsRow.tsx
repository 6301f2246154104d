import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { MenuRow } from '@/components/ui/Menu';
import { useTranslation } from '@/hooks/common/useTranslation';

export function NoticeSettingsRow(): ReactElement {
  const { t } = useTranslation();
  return <MenuRow icon="bell" label={t('noticeSettings.title')} onPress={() => router.push('/notifications')} />;
}
