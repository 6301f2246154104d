import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { Discover } from '@/components/portfolios/lists/Discover';
import { FollowedPortfolios } from '@/components/portfolios/lists/FollowedPortfolios';
import { MyPortfolios } from '@/components/portfolios/lists/MyPortfolios';
import { Choice } from '@/components/ui/forms/Choice';
import { IconButton } from '@/components/ui/IconButton';
import { useTranslation } from '@/hooks/common/useTranslation';

const LISTS = ['mine', 'followed', 'discover'] as const;

export default function PortfoliosRoute(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ list?: string }>();
  const list = LISTS.find((each) => each === params.list) ?? 'mine';
  const header = (
    <>
      <BackHeader title={t('tools.portfolios.title')} parent="/tools">
        <IconButton
          look="filled"
          icon="plus"
          label={t('drafts.newBacktest')}
          onPress={() => router.push('/backtest')}
        />
      </BackHeader>
      <Choice
        label={t('tools.portfolios.title')}
        options={LISTS}
        labelOf={(option) => t(`portfolios.list.${option}`)}
        value={list}
        onChange={(option) => router.setParams({ list: option })}
      />
    </>
  );
  return (
    <Screen header={header}>
      {list === 'mine' && <MyPortfolios />}
      {list === 'followed' && <FollowedPortfolios />}
      {list === 'discover' && <Discover />}
    </Screen>
  );
}
