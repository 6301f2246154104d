import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { learningQueries } from '@/core/learning/queries';
import type { LiveSession } from '@/core/learning/session';
import { bindQuery } from '@/core/common/documents/queryShape';
import { usePrivateList } from '@/hooks/common/usePaged';
import { useTranslation } from '@/hooks/common/useTranslation';
import { PagedList } from '@/components/frame/PagedList';
import { Pill, PillRow } from '@/components/ui/Pill';
import { SessionCard } from '../live/SessionCard';
import { ConfirmEditSheet, type ConfirmedEdit } from './ConfirmEditSheet';

export function SessionEditorList(): ReactElement {
  const { t } = useTranslation();
  const list = usePrivateList<LiveSession<number>>('allSessions', () => bindQuery(learningQueries.allSessions, {}));
  const [editToConfirm, setEditToConfirm] = useState<ConfirmedEdit | null>(null);

  function render(session: LiveSession<number>): ReactElement {
    const { id, title, state, replayUrl } = session;
    const action = state === 'live' ? 'endSession' : 'startSession';
    const labelsOf = (label: string): { label: string; spoken: string } => ({ label, spoken: `${label}: ${title}` });
    return (
      <SessionCard session={session}>
        <PillRow>
          <Pill
            icon="edit-2"
            {...labelsOf(t('editor.edit'))}
            onPress={() => router.push(`/moderation/sessions/${id}`)}
          />
          {!(state === 'ended' && replayUrl) && (
            <Pill
              isOn
              icon={state === 'live' ? 'square' : 'radio'}
              {...labelsOf(t(`editor.${action}.action`))}
              onPress={() => setEditToConfirm({ action, id, seenState: state })}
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
      {editToConfirm && <ConfirmEditSheet edit={editToConfirm} onClose={() => setEditToConfirm(null)} />}
    </>
  );
}
