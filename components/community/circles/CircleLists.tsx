import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { MAX_JOINED_CIRCLES } from '@/core/community/circle';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useCircleLists, useCircleSearch } from '@/hooks/community/useCircles';
import { DataFrame } from '@/components/frame/DataFrame';
import { PagedList } from '@/components/frame/PagedList';
import { BrowseFundsButton } from '@/components/funds/BrowseFundsButton';
import { Button } from '@/components/ui/Button';
import { Prompt } from '@/components/ui/Prompt';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { LIST_SKELETON } from '@/components/ui/Skeleton';
import { CircleRow } from './CircleRow';

const INITIAL_JOINED_COUNT = 8;

export function CircleLists(): ReactElement {
  const { t } = useTranslation();
  const [maxJoined, setMaxJoined] = useState(INITIAL_JOINED_COUNT);
  return (
    <DataFrame
      source={useCircleLists(maxJoined)}
      skeleton={LIST_SKELETON}
      rows={{ of: ({ others }) => others, keyOf: ({ id }) => id, render: (circle) => <CircleRow circle={circle} /> }}
    >
      {({ joined, joinedCount, others }) => (
        <>
          {joined.length > 0 && (
            <>
              <SectionTitle title={t('circle.mine')}>
                {joinedCount > maxJoined && (
                  <Button
                    look="plain"
                    label={t('circle.allMine', { count: joinedCount })}
                    onPress={() => setMaxJoined(MAX_JOINED_CIRCLES)}
                  />
                )}
              </SectionTitle>
              <View style={styles.list}>
                {joined.map((circle) => (
                  <CircleRow key={circle.id} circle={circle} />
                ))}
              </View>
            </>
          )}
          {others.length > 0 && <SectionTitle title={t('circle.discover')} />}
          {others.length + joinedCount === 0 && (
            <Prompt picture="message-circle" title={t('circle.none.title')} body={t('circle.none.body')}>
              <BrowseFundsButton />
            </Prompt>
          )}
        </>
      )}
    </DataFrame>
  );
}

export function CircleMatches({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      list={useCircleSearch(text)}
      keyOf={({ id }) => id}
      render={(circle) => <CircleRow circle={circle} />}
      empty={{ picture: 'search', title: t('search.circles.none'), body: t('search.circles.advice') }}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: space.s },
});
