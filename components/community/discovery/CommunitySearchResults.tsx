import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { keysOf } from '@/core/common/collections/records';
import { portfolioKey } from '@/core/portfolios/portfolio';
import { useTranslation } from '@/hooks/common/useTranslation';
import {
  FIRST_MATCHES_SHOWN,
  useCommunitySearch,
  type SearchResults,
  type SearchScope,
} from '@/hooks/community/useCommunitySearch';
import { DataFrame } from '@/components/frame/DataFrame';
import { NoMatches } from '@/components/frame/Search';
import { CourseCard } from '@/components/learning/courses/CourseCard';
import { RecordCard } from '@/components/portfolios/lists/RecordCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { CircleRow } from '../circles/CircleRow';
import { Byline } from '../people/Byline';
import { PostPreview } from '../posts/PostPreview';

interface CommunitySearchResultsProps {
  text: string;
  scope: SearchScope;
  onNarrow: (scope: SearchScope) => void;
}

function rowsOf({
  people,
  circles,
  portfolios,
  courses,
  posts,
}: SearchResults): Record<keyof SearchResults, ReactElement[]> {
  return {
    people: people.map(({ id, bio }) => (
      <Card key={id}>
        <Byline uid={id} detail={bio} />
      </Card>
    )),
    circles: circles.map((circle) => <CircleRow key={circle.id} circle={circle} />),
    portfolios: portfolios.map((record) => <RecordCard key={portfolioKey(record)} record={record} />),
    courses: courses.map((course) => (
      <CourseCard
        key={course.id}
        course={course}
        purchase={null}
        onPress={() => router.push(`/courses/${course.id}`)}
      />
    )),
    posts: posts.map((post) => <PostPreview key={post.id} post={post} />),
  };
}

export function CommunitySearchResults({ text, scope, onNarrow }: CommunitySearchResultsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DataFrame source={useCommunitySearch(text, scope)} skeleton={['line', 'row', 'row']}>
      {(results) => {
        const rows = rowsOf(results);
        const kinds = keysOf(rows).filter((kind) => rows[kind].length > 0);
        if (kinds.length === 0) return <NoMatches subject="community" />;
        return kinds.map((kind) => (
          <Fragment key={kind}>
            {scope === 'all' && (
              <SectionTitle title={t(`communitySearch.scope.${kind}`)}>
                {rows[kind].length >= FIRST_MATCHES_SHOWN && (
                  <Button look="plain" label={t('communitySearch.more')} onPress={() => onNarrow(kind)} />
                )}
              </SectionTitle>
            )}
            {rows[kind]}
          </Fragment>
        ));
      }}
    </DataFrame>
  );
}
