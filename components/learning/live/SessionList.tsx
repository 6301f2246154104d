import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useSessions, type SessionGroup } from '@/hooks/learning/useLive';
import { DataFrame } from '@/components/frame/DataFrame';
import { Button } from '@/components/ui/Button';
import { Prompt } from '@/components/ui/Prompt';
import { SessionCard } from './SessionCard';

export function SessionList({ group }: { group: SessionGroup }): ReactElement {
  const { t } = useTranslation();
  const source = useSessions(group);
  return (
    <DataFrame
      source={source}
      skeleton={['card', 'card', 'card']}
      rows={{
        of: ({ docs }) => docs,
        keyOf: ({ id }) => id,
        render: (session) => (
          <SessionCard
            session={session}
            isWide={session.state === 'live'}
            onPress={() => router.push(`/live/${session.id}`)}
          />
        ),
        onEnd: source.data?.loadMore,
      }}
    >
      {({ docs }) =>
        docs.length === 0 && (
          <Prompt picture="radio" title={t(`live.empty.${group}`)} body={t('live.empty.body')}>
            <Button look="outlined" label={t('courses.browse')} onPress={() => router.push('/courses')} />
          </Prompt>
        )
      }
    </DataFrame>
  );
}
