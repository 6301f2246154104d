import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { useAsyncAction } from '@/hooks/common/useAsyncAction';
import { useTranslation } from '@/hooks/common/useTranslation';
import { askForNotifications, notificationPermission } from '@/lib/user/notifications';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

/** Shown while notifications are not allowed. It checks again when the user returns from the system's settings. */
export function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { data, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: notificationPermission,
    staleTime: 0,
  });
  const request = useAsyncAction(() => askForNotifications().then(() => refetch()));

  if (data === 'unasked') {
    return (
      <Notice tone="information" text={t('noticeSettings.unasked')}>
        <Button label={t('noticeSettings.allow')} isBusy={request.isBusy} onPress={request.run} />
      </Notice>
    );
  }
  if (data !== 'denied') return null;
  if (Platform.OS === 'web') return <Notice tone="warning" text={t('noticeSettings.deniedInBrowser')} />;
  return (
    <Notice tone="warning" text={t('noticeSettings.denied')}>
      <Button look="outlined" label={t('noticeSettings.openSettings')} onPress={() => void Linking.openSettings()} />
    </Notice>
  );
}
