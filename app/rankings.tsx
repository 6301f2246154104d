import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { Rankings } from '@/components/funds/Rankings';

export default function RankingsRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('rankings.title')} parent="/funds" />}>
      <Rankings />
    </Screen>
  );
}
