import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { keysOf } from '@/core/common/collections/records';
import { conditionsOf, PRESETS, withoutCondition } from '@/core/funds/catalogue/screener';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { ScreenerResult } from '@/hooks/funds/useScreener';
import { applySavedFilter, setFilter, useScreenerStore } from '@/stores/funds/screener';
import { Button } from '@/components/ui/Button';
import { Pill, PillRow } from '@/components/ui/Pill';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { HorizontalScroll } from '@/components/ui/HorizontalScroll';
import { FilterSheet } from './FilterSheet';
import { SavedFiltersSheet } from './SavedFiltersSheet';
import { conditionText, figureLabel } from './screenFacts';
import { SortSheet } from './SortSheet';

/** The conditions in force or, with none, the saved filters and some presets. Then the match count and the order. */
export function FilterBar({
  screened: { catalogue, filter, order, rows },
}: {
  screened: ScreenerResult;
}): ReactElement {
  const { t } = useTranslation();
  const saved = useScreenerStore((state) => state.saved);
  const [sheet, setSheet] = useState<'filter' | 'sort' | 'saved' | null>(null);
  const close = (): void => setSheet(null);
  const chips = conditionsOf(filter).map((condition) => ({
    name: conditionText(t, filter, condition),
    filterWithout: withoutCondition(filter, condition),
  }));
  const canSave = chips.length > 0;
  if (filter.includesSilent)
    chips.push({ name: t('screener.withSilent'), filterWithout: { ...filter, includesSilent: false } });
  const opener = <Pill icon="sliders" label={t('screener.filters')} onPress={() => setSheet('filter')} />;
  return (
    <View style={styles.bar}>
      {chips.length === 0 ? (
        <HorizontalScroll>
          {opener}
          {saved.map((each) => (
            <Pill key={each.name} icon="bookmark" label={each.name} onPress={() => applySavedFilter(each)} />
          ))}
          {keysOf(PRESETS).map((preset) => (
            <Pill key={preset} label={t(`screener.preset.${preset}`)} onPress={() => setFilter(PRESETS[preset])} />
          ))}
          {saved.length > 0 && (
            <Pill icon="edit-2" label={t('screener.saved.title')} onPress={() => setSheet('saved')} />
          )}
        </HorizontalScroll>
      ) : (
        <PillRow>
          {opener}
          {chips.map(({ name, filterWithout }, place) => (
            <Pill
              key={place}
              isOn
              icon="x"
              label={name}
              spoken={t('common.remove', { name })}
              onPress={() => setFilter(filterWithout)}
            />
          ))}
          {canSave && <Pill icon="bookmark" label={t('screener.saved.save')} onPress={() => setSheet('saved')} />}
        </PillRow>
      )}
      <SectionTitle title={t('funds.count', { count: rows.length })}>
        <Button
          look="plain"
          icon={order.isDescending ? 'arrow-down' : 'arrow-up'}
          label={t('screener.sortedBy', { figure: figureLabel(t, order.figure, filter.riskPeriod) })}
          onPress={() => setSheet('sort')}
        />
      </SectionTitle>
      {sheet === 'filter' && <FilterSheet catalogue={catalogue} initial={filter} onClose={close} />}
      {sheet === 'sort' && <SortSheet onClose={close} />}
      {sheet === 'saved' && <SavedFiltersSheet onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -space.s },
});
