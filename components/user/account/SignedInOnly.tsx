import type { ReactElement, ReactNode } from 'react';
import type { User } from '@/core/user/user';
import { useMe } from '@/hooks/user/useMe';
import { useUndatedData } from '@/hooks/common/useScreenData';
import { useSession, type Account } from '@/stores/user/session';
import { DataPlaceholder } from '@/components/frame/DataPlaceholder';
import { Page, Screen } from '@/components/frame/Screen';
import { GuestCard } from './GuestCard';

interface SignedInOnlyProps {
  header: ReactNode;
  children: (account: Account, me: User<number>) => ReactElement;
}

/** Shows a sign-in prompt to a guest, and a placeholder until the user's document has loaded. */
export function SignedInOnly({ header, children }: SignedInOnlyProps): ReactElement {
  const account = useSession((session) => session.account);
  const me = useUndatedData(useMe());
  if (account && me.data) return children(account, me.data);
  return (
    <Screen header={header}>
      <Page>{account ? <DataPlaceholder source={me} skeleton={['card', 'control', 'card']} /> : <GuestCard />}</Page>
    </Screen>
  );
}
