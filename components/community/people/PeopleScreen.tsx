import type { ReactElement } from 'react';
import type { Paged } from '@/hooks/common/usePaged';
import type { Loaded } from '@/hooks/common/useResources';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { Account } from '@/stores/user/session';
import { GuestSignInButton } from '@/components/user/account/GuestSignInButton';
import { useIsBanned } from '@/hooks/community/useWriteRestriction';
import { BanNotice } from '../BanNotice';
import { Byline } from './Byline';
import { BackHeader } from '@/components/frame/Headers';
import { PagedList } from '@/components/frame/PagedList';
import { Screen } from '@/components/frame/Screen';
import { useWrite } from '@/hooks/common/useWrite';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';

interface PeopleScreenProps {
  kind: 'followers' | 'following' | 'blocked';
  uids: Loaded<Paged<string> | string[] | undefined>;
  /** Takes someone off the list. */
  removal?: { label: string; write: (account: Account, uid: string) => Promise<void> };
}

export function PeopleScreen({ kind, uids, removal }: PeopleScreenProps): ReactElement {
  const { t } = useTranslation();
  const remove = useWrite(async (account, uid: string) => removal?.write(account, uid), { canOverlap: true });
  const isBanned = useIsBanned();
  return (
    <Screen header={<BackHeader title={t(`person.${kind}.title`)} parent="/me" />}>
      <PagedList
        list={uids}
        keyOf={(uid) => uid}
        render={(uid) => (
          <Card>
            <Byline uid={uid}>
              {removal && <Pill label={removal.label} isDisabled={isBanned} onPress={() => remove.run(uid)} />}
            </Byline>
          </Card>
        )}
        empty={{
          picture: 'users',
          title: t(`person.${kind}.none`),
          body: t(`person.${kind}.advice`),
          children: <GuestSignInButton />,
        }}
      >
        {removal && <BanNotice />}
      </PagedList>
    </Screen>
  );
}
