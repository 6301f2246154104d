import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { CirclePicker } from '@/components/community/circles/CirclePicker';
import { CirclesHome } from '@/components/community/discovery/CirclesHome';
import { TabHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWriteRestriction } from '@/hooks/community/useWriteRestriction';

export default function CirclesRoute(): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const restriction = useWriteRestriction();
  // A guest goes on, and is asked to sign in there.
  const cannotPost = !!restriction && restriction.cause !== 'guest';
  const header = (
    <TabHeader title={t('tabs.circles')}>
      <IconButton icon="search" label={t('communitySearch.title')} onPress={() => router.push('/search')} />
      <IconButton
        look="filled"
        icon="edit-3"
        label={t('circlesHome.write')}
        isDisabled={cannotPost}
        onPress={() => setIsPicking(true)}
      />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <CirclesHome />
      {isPicking && (
        <CirclePicker onPick={(circleId) => router.push(`/compose/${circleId}`)} onClose={() => setIsPicking(false)} />
      )}
    </Screen>
  );
}
