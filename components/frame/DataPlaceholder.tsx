import type { ReactElement } from 'react';
import type { ScreenData } from '@/hooks/common/useScreenData';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Button } from '../ui/Button';
import { Prompt } from '../ui/Prompt';
import { Skeleton, type SkeletonShape } from '../ui/Skeleton';

/** A skeleton while the data loads, or else the reason why it did not load and a retry button. */
export function DataPlaceholder({
  source,
  skeleton,
}: {
  source: ScreenData<unknown>;
  skeleton: readonly SkeletonShape[];
}): ReactElement {
  const { t } = useTranslation();
  if (source.isLoading) return <Skeleton skeleton={skeleton} />;
  const cause = source.freshness.state === 'offline' ? 'noConnection' : 'noAnswer';
  return (
    <Prompt
      picture={cause === 'noConnection' ? 'wifi-off' : 'cloud-off'}
      title={t(`frame.${cause}.title`)}
      body={t(`frame.${cause}.body`)}
    >
      <Button look="outlined" icon="refresh-cw" label={t('common.tryAgain')} onPress={() => void source.refresh()} />
    </Prompt>
  );
}
