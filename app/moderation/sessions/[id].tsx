import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Edited } from '@/components/learning/editors/Edited';
import { SessionEditor } from '@/components/learning/editors/SessionEditor';
import { sessionPath, type LiveSession } from '@/core/learning/session';

export default function SessionEditorRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Edited<LiveSession<number>> key={id} path={sessionPath(id)} parent="/moderation/sessions">
      {(stored) => <SessionEditor stored={stored} />}
    </Edited>
  );
}
