import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Portfolio } from '@/core/portfolio/portfolio';
import { useDrafts } from '@/hooks/useDrafts';
import { useSession } from '@/stores/session';
import { GuestSignInButton } from '../account/GuestSignInButton';
import { DataFrame } from '../frame/DataFrame';
import { Button } from '../ui/Button';
import { Prompt } from '../ui/Prompt';
import { DeleteDraftSheet } from './DeleteDraftSheet';
import { DraftCard } from './DraftCard';

export function DraftList(): ReactElement {
  const { t } = useTranslation();
  const account = useSession((session) => session.account);
  const source = useDrafts();
  const [doomed, setDoomed] = useState<Portfolio<number> | null>(null);
  return (
    <>
      <DataFrame
        source={source}
        bones={['card', 'card', 'card']}
        rows={{
          of: ({ drafts }) => drafts,
          keyOf: (draft) => draft.id,
          render: (draft, { nameOf }) => <DraftCard draft={draft} nameOf={nameOf} onDelete={() => setDoomed(draft)} />,
          onEnd: source.data?.loadMore,
        }}
      >
        {({ drafts }) =>
          drafts.length === 0 && (
            <Prompt
              picture="bookmark"
              title={t('drafts.empty.title')}
              body={t(account ? 'drafts.empty.body' : 'drafts.empty.guestBody')}
            >
              <Button icon="play" label={t('drafts.runBacktest')} onPress={() => router.push('/backtest')} />
              <GuestSignInButton />
            </Prompt>
          )
        }
      </DataFrame>
      {account && doomed && <DeleteDraftSheet account={account} draft={doomed} onClose={() => setDoomed(null)} />}
    </>
  );
}
