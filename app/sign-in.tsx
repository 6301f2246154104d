import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { LoginPanel } from '@/components/user/account/LoginPanel';
import { BackHeader, goBack } from '@/components/frame/Headers';
import { Page, Screen } from '@/components/frame/Screen';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useSession } from '@/stores/user/session';
import { resumeAfterSignIn } from '@/stores/user/signInFirst';

export default function SignInRoute(): ReactElement {
  const { t } = useTranslation();
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const isSignedIn = useSession((session) => session.account !== null);
  useEffect(() => {
    if (isSignedIn) goBack('/');
  }, [isSignedIn]);
  useEffect(() => () => resumeAfterSignIn(), []);
  return (
    <Screen header={<BackHeader title={t('common.appName')} parent="/" />}>
      <Page>
        <LoginPanel isForAction={reason === 'save'} />
      </Page>
    </Screen>
  );
}
