import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditorLoader } from '@/components/learning/editors/EditorLoader';
import { SessionEditor } from '@/components/learning/editors/SessionEditor';
import { sessionPath, type LiveSession } from '@/core/learning/session';

export default function SessionEditorRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditorLoader<LiveSession<number>> key={id} path={sessionPath(id)} parent="/moderation/sessions">
      {(stored) => <SessionEditor stored={stored} />}
    </EditorLoader>
  );
}
