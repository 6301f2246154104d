import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { keysOf } from '@/core/common/collections/records';
import { discoverQueries, type DiscoverOrder } from '@/core/portfolios/queries';
import { AGE_STEPS_DAYS, type AgeStep } from '@/core/portfolios/record/listing';
import { useDebounced } from '@/hooks/common/useDebounced';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useDiscover } from '@/hooks/portfolios/usePortfolios';
import { NoMatches, SearchInput } from '@/components/frame/Search';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/forms/Choice';
import { MenuSheet } from '@/components/ui/Menu';
import { Pill } from '@/components/ui/Pill';
import { Prompt } from '@/components/ui/Prompt';
import { PortfolioList, RunBacktestButton } from './PortfolioList';
import { RecordCard } from './RecordCard';

/** An order by results starts with a least age, so that a lucky week does not lead. */
const USUAL_MIN_AGE_DAYS: Record<DiscoverOrder, AgeStep> = {
  return: 30,
  drawdown: 30,
  followers: 0,
  newest: 0,
  oldest: 0,
};

export function Discover(): ReactElement {
  const { t } = useTranslation();
  const [order, setOrder] = useState<DiscoverOrder>('return');
  const [chosenAgeDays, setChosenAgeDays] = useState<AgeStep | null>(null);
  const [isChoosingAge, setIsChoosingAge] = useState(false);
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const minAgeDays = chosenAgeDays ?? USUAL_MIN_AGE_DAYS[order];
  const source = useDiscover({ order, minAgeDays, search });

  const empty =
    minAgeDays === 0 ? (
      <Prompt picture="compass" title={t('portfolios.nonePublic.title')} body={t('portfolios.nonePublic.body')}>
        <RunBacktestButton />
      </Prompt>
    ) : (
      <Prompt picture="clock" title={t('portfolios.noneOldEnough.title')} body={t('portfolios.noneOldEnough.body')}>
        <Button label={t('portfolios.noneOldEnough.action')} onPress={() => setChosenAgeDays(0)} />
      </Prompt>
    );
  const ageText = t(`portfolios.minAge.days${minAgeDays}`);
  return (
    <>
      <View style={styles.controls}>
        <View style={styles.searchLine}>
          <View style={styles.search}>
            <SearchInput subject="portfolios" value={typed} onChange={setTyped} />
          </View>
          {typed === '' && (
            <Pill
              icon="clock"
              label={ageText}
              spoken={`${t('portfolios.minAgeLabel')}: ${ageText}`}
              isOn={minAgeDays > 0}
              onPress={() => setIsChoosingAge(true)}
            />
          )}
        </View>
        {typed === '' && (
          <Choice
            look="chips"
            label={t('portfolios.sortBy')}
            options={keysOf(discoverQueries)}
            labelOf={(option) => t(`portfolios.order.${option}`)}
            value={order}
            onChange={setOrder}
          />
        )}
      </View>
      <PortfolioList
        key={[order, minAgeDays, search].join()}
        source={source}
        render={(record) => <RecordCard record={record} />}
      >
        {search === '' ? empty : <NoMatches subject="portfolios" />}
      </PortfolioList>
      {isChoosingAge && (
        <MenuSheet
          title={t('portfolios.minAgeLabel')}
          items={AGE_STEPS_DAYS.map((days) => ({
            icon: days === minAgeDays ? 'check-circle' : 'circle',
            label: t(`portfolios.minAge.days${days}`),
            onPress: () => setChosenAgeDays(days),
          }))}
          onClose={() => setIsChoosingAge(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.xs, paddingHorizontal: space.gutter, paddingBottom: space.xs },
  searchLine: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  search: { flex: 1 },
});
