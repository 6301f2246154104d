import type { ReactElement } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { Rankings } from '@/components/funds/Rankings';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function RankingsRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('rankings.title')} parent="/funds" />}>
      <Rankings />
    </Screen>
  );
}
