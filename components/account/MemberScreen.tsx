import type { ReactElement, ReactNode } from 'react';
import type { User } from '@/core/user';
import { useMe } from '@/hooks/useMe';
import { useUndatedData } from '@/hooks/useScreenData';
import { useSession, type Account } from '@/stores/session';
import { Awaited } from '../frame/Awaited';
import { Page, Screen } from '../frame/Screen';
import { GuestCard } from './GuestCard';

interface MemberScreenProps {
  header: ReactNode;
  children: (account: Account, me: User<number>) => ReactElement;
}

/** Stands in for a screen until someone is signed in and their document is at hand. */
export function MemberScreen({ header, children }: MemberScreenProps): ReactElement {
  const account = useSession((session) => session.account);
  const me = useUndatedData(useMe());
  if (account && me.data) return children(account, me.data);
  return (
    <Screen header={header}>
      <Page>{account ? <Awaited source={me} bones={['card', 'control', 'card']} /> : <GuestCard />}</Page>
    </Screen>
  );
}
