import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { learningQueries } from '@/core/learning/queries';
import type { LiveSession } from '@/core/learning/session';
import { ask } from '@/core/common/documents/queryShape';
import { usePrivateList } from '@/hooks/common/usePaged';
import { PagedList } from '../../frame/PagedList';
import { Pill, PillRow } from '../../ui/Pill';
import { SessionCard } from '../live/SessionCard';
import { ConfirmEditSheet, type GraveEdit } from './ConfirmEditSheet';

export function SessionDesk(): ReactElement {
  const { t } = useTranslation();
  const list = usePrivateList<LiveSession<number>>('allSessions', () => ask(learningQueries.allSessions, {}));
  const [asked, setAsked] = useState<GraveEdit | null>(null);

  function render(session: LiveSession<number>): ReactElement {
    const { id, title, state, replayUrl } = session;
    const action = state === 'live' ? 'endSession' : 'startSession';
    const named = (label: string): { label: string; spoken: string } => ({ label, spoken: `${label}: ${title}` });
    return (
      <SessionCard session={session}>
        <PillRow>
          <Pill icon="edit-2" {...named(t('editor.edit'))} onPress={() => router.push(`/moderation/sessions/${id}`)} />
          {!(state === 'ended' && replayUrl) && (
            <Pill
              isOn
              icon={state === 'live' ? 'square' : 'radio'}
              {...named(t(`editor.${action}.action`))}
              onPress={() => setAsked({ action, id })}
            />
          )}
        </PillRow>
      </SessionCard>
    );
  }

  return (
    <>
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        render={render}
        empty={{ picture: 'radio', title: t('editor.sessions.none'), body: t('editor.draftAdvice') }}
      />
      {asked && <ConfirmEditSheet edit={asked} onClose={() => setAsked(null)} />}
    </>
  );
}
