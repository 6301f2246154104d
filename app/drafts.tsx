import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftList } from '@/components/backtest/DraftList';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { IconButton } from '@/components/ui/IconButton';

export default function DraftsRoute(): ReactElement {
  const { t } = useTranslation();
  const header = (
    <BackHeader title={t('tools.drafts.title')} parent="/tools">
      <IconButton look="filled" icon="plus" label={t('drafts.newBacktest')} onPress={() => router.push('/backtest')} />
    </BackHeader>
  );
  return (
    <Screen header={header}>
      <DraftList />
    </Screen>
  );
}
