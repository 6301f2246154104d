import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { useAsyncAction } from '@/hooks/common/useAsyncAction';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

const ANDROID_14_API_LEVEL = 34;

/** From Android 14, only the user can allow exact alarms. No Expo module tells whether they have. */
export function ExactAlarmNotice(): ReactElement | null {
  const { t } = useTranslation();
  const open = useAsyncAction(() =>
    Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() => Linking.openSettings()),
  );
  if (Platform.OS !== 'android' || !(Platform.Version >= ANDROID_14_API_LEVEL)) return null;
  return (
    <Notice tone="information" text={t('noticeSettings.exactAlarms')}>
      <Button look="outlined" label={t('noticeSettings.allowExactAlarms')} onPress={() => open.run()} />
    </Notice>
  );
}
