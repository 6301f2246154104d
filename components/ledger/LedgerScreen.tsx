import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useSession } from '@/stores/user/session';
import { GuestSignInButton } from '../user/account/GuestSignInButton';
import { BackHeader } from '../frame/Headers';
import { Page, Screen } from '../frame/Screen';
import { Prompt } from '../ui/Prompt';
import { Rings } from '../ui/Rings';

interface LedgerScreenProps {
  title: string;
  parent?: Href;
  /** What a guest is told that signing in is for. */
  subject?: 'ledger' | 'alerts';
  /** One round button at the header's far end. */
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen reached from the ledger. A guest is asked to sign in, and comes back to it. */
export function LedgerScreen({
  title,
  parent = '/ledger',
  subject = 'ledger',
  action,
  footer,
  children,
}: LedgerScreenProps): ReactElement {
  const { t } = useTranslation();
  const isMember = useSession((session) => session.account !== null);
  const header = (
    <BackHeader title={title} parent={parent}>
      {isMember && action}
    </BackHeader>
  );
  return (
    <Screen header={header} footer={isMember && footer}>
      {isMember ? (
        children
      ) : (
        <Page>
          <Prompt picture={<Rings />} title={t(`${subject}.guest.title`)} body={t(`${subject}.guest.body`)}>
            <GuestSignInButton look="filled" />
          </Prompt>
        </Page>
      )}
    </Screen>
  );
}
