import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CircleFeed, NewPostButton } from '@/components/community/circles/CircleFeed';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useCircle } from '@/hooks/community/useCircles';

export default function CircleRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const source = useCircle(id);
  return (
    <Screen
      header={<BackHeader title={t('circle.title')} parent="/circles" />}
      footer={source.data && <NewPostButton circle={source.data} />}
    >
      <CircleFeed id={id} source={source} />
    </Screen>
  );
}
