import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { NEW } from '@/components/learning/editors/EditorLoader';
import { SessionEditorList } from '@/components/learning/editors/SessionEditorList';
import { Button } from '@/components/ui/Button';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function SessionEditorListRoute(): ReactElement {
  const { t } = useTranslation();
  const add = (
    <Button icon="plus" label={t('editor.sessions.add')} onPress={() => router.push(`/moderation/sessions/${NEW}`)} />
  );
  return (
    <Screen header={<BackHeader title={t('live.title')} parent="/moderation" />} footer={add}>
      <SessionEditorList />
    </Screen>
  );
}
