import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { askForNotifications, notificationPermission } from '@/lib/user/notifications';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

/** Says why the switches can do nothing yet. It looks again when the user comes back from the system's settings. */
export function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { data, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: notificationPermission,
    staleTime: 0,
  });
  const asking = useMutation({ mutationFn: askForNotifications, onSettled: () => refetch() });

  if (data === 'unasked') {
    return (
      <Notice tone="information" text={t('noticeSettings.unasked')}>
        <Button label={t('noticeSettings.allow')} isBusy={asking.isPending} onPress={() => asking.mutate()} />
      </Notice>
    );
  }
  if (data !== 'refused') return null;
  if (Platform.OS === 'web') return <Notice tone="warning" text={t('noticeSettings.refusedInBrowser')} />;
  return (
    <Notice tone="warning" text={t('noticeSettings.refused')}>
      <Button look="outlined" label={t('noticeSettings.openSettings')} onPress={() => void Linking.openSettings()} />
    </Notice>
  );
}
