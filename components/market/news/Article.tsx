import type { ReactElement } from 'react';
import { publishedTime, type NewsItem } from '@/core/market/news';
import { SubjectTitle } from '@/components/ui/SubjectTitle';
import { Text } from '@/components/ui/Text';

export function Article({ item }: { item: NewsItem }): ReactElement {
  return (
    <>
      <SubjectTitle title={item.title} detail={`${item.source} · ${publishedTime(item)}`} />
      {item.body.split(/\s*\n\s*/).map((paragraph, place) => (
        <Text key={place} kind="reading" selectable>
          {paragraph}
        </Text>
      ))}
    </>
  );
}
