import type { ReactElement } from 'react';
import { useNewsFeed } from '@/hooks/market/useNews';
import { DataFrame } from '@/components/frame/DataFrame';
import { NoDataYet } from '@/components/frame/NoDataYet';
import { NewsCard } from './NewsCard';

export function NewsList(): ReactElement {
  const source = useNewsFeed();
  return (
    <DataFrame
      source={source}
      skeleton={['card', 'card', 'card']}
      rows={{
        of: ({ docs }) => docs,
        keyOf: ({ id }) => id,
        render: (item) => <NewsCard item={item} />,
        onEnd: source.data?.loadMore,
      }}
    >
      {({ docs }) => docs.length === 0 && <NoDataYet />}
    </DataFrame>
  );
}
