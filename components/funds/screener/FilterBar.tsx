import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { keysOf } from '@/core/common/collections/records';
import { conditionsOf, PRESETS, without } from '@/core/funds/catalogue/screener';
import type { ScreenerResult } from '@/hooks/funds/useScreener';
import { setFilter } from '@/stores/funds/screener';
import { Button } from '@/components/ui/Button';
import { Pill, PillRow } from '@/components/ui/Pill';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { HorizontalScroll } from '@/components/ui/HorizontalScroll';
import { FilterSheet } from './FilterSheet';
import { conditionText, figureLabel } from './screenFacts';
import { SortSheet } from './SortSheet';

/** The match count and the order, over the conditions in force or, with none, some presets to start from. */
export function FilterBar({
  screened: { catalogue, filter, order, rows },
}: {
  screened: ScreenerResult;
}): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'filter' | 'sort' | null>(null);
  const chips = conditionsOf(filter).map((condition) => ({
    name: conditionText(t, filter, condition),
    filterWithout: without(filter, condition),
  }));
  if (filter.includesSilent)
    chips.push({ name: t('screener.withSilent'), filterWithout: { ...filter, includesSilent: false } });
  const opener = <Pill icon="sliders" label={t('screener.filters')} onPress={() => setSheet('filter')} />;
  return (
    <>
      <SectionTitle title={t('funds.count', { count: rows.length })}>
        <Button
          look="plain"
          icon={order.isDescending ? 'arrow-down' : 'arrow-up'}
          label={t('screener.sortedBy', { figure: figureLabel(t, order.figure, filter.riskPeriod) })}
          onPress={() => setSheet('sort')}
        />
      </SectionTitle>
      {chips.length === 0 ? (
        <HorizontalScroll>
          {opener}
          {keysOf(PRESETS).map((preset) => (
            <Pill key={preset} label={t(`screener.preset.${preset}`)} onPress={() => setFilter(PRESETS[preset])} />
          ))}
        </HorizontalScroll>
      ) : (
        <PillRow>
          {opener}
          {chips.map(({ name, filterWithout }) => (
            <Pill
              key={name}
              isOn
              icon="x"
              label={name}
              spoken={t('common.remove', { name })}
              onPress={() => setFilter(filterWithout)}
            />
          ))}
        </PillRow>
      )}
      {sheet === 'filter' && <FilterSheet catalogue={catalogue} initial={filter} onClose={() => setSheet(null)} />}
      {sheet === 'sort' && <SortSheet onClose={() => setSheet(null)} />}
    </>
  );
}
