import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CircleLists, CircleMatches } from '@/components/community/circles/CircleLists';
import { FollowingFeed } from '@/components/community/posts/FollowingFeed';
import { TabHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { SearchInput } from '@/components/frame/Search';
import { LearningTiles } from '@/components/learning/LearningTiles';
import { Choice } from '@/components/ui/forms/Choice';

const VIEWS = ['circles', 'following'] as const;

export default function CirclesRoute(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('circles');
  const [text, setText] = useState('');
  const header = (
    <>
      <TabHeader title={t('tabs.circles')} />
      <Choice
        label={t('tabs.circles')}
        options={VIEWS}
        labelOf={(option) => t(`circle.view.${option}`)}
        value={view}
        onChange={setView}
      />
      {view === 'circles' && <SearchInput subject="circles" value={text} onChange={setText} />}
    </>
  );
  const circles =
    text.trim() === '' ? (
      <CircleLists>
        <LearningTiles />
      </CircleLists>
    ) : (
      <CircleMatches text={text} />
    );
  return <Screen header={header}>{view === 'circles' ? circles : <FollowingFeed />}</Screen>;
}
