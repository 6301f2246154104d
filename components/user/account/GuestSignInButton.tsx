import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useSession } from '@/stores/user/session';
import { Button } from '@/components/ui/Button';

/** Shows only to a guest. */
export function GuestSignInButton({ look = 'outlined' }: { look?: 'outlined' | 'filled' }): ReactElement | null {
  const { t } = useTranslation();
  const isGuest = useSession((session) => session.account === null);
  return isGuest ? (
    <Button look={look} icon="log-in" label={t('login.signIn.action')} onPress={() => router.push('/sign-in')} />
  ) : null;
}
