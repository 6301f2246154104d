import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/scales';
import type { ScreenData } from '@/hooks/common/useScreenData';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Sheet } from '../ui/Sheet';
import { LIST_SKELETON } from '../ui/Skeleton';
import { DataPlaceholder } from './DataPlaceholder';
import type { Rows } from './DataFrame';
import { NoDataYet } from './NoDataYet';
import { NoMatches, SearchInput } from './Search';

interface PickerSheetProps<Data, Row> extends Pick<ComponentProps<typeof SearchInput>, 'value' | 'onChange'> {
  subject: 'funds' | 'managers';
  source: ScreenData<Data | null>;
  rows: Rows<Data, Row>;
  onClose: () => void;
}

/** A search over a list to choose from. */
export function PickerSheet<Data, Row>({
  source,
  rows,
  onClose,
  ...search
}: PickerSheetProps<Data, Row>): ReactElement {
  const { t } = useTranslation();
  const { data } = source;
  return (
    <Sheet isTall title={t(`${search.subject}.choose`)} onClose={onClose}>
      <SearchInput inSheet {...search} />
      {data === undefined && <DataPlaceholder source={source} skeleton={LIST_SKELETON} />}
      {data === null && <NoDataYet />}
      {data && (
        <BottomSheetFlatList<Row>
          data={rows.of(data)}
          keyExtractor={rows.keyOf}
          renderItem={({ item, index }) => rows.render(item, data, index)}
          ListEmptyComponent={<NoMatches subject={search.subject} />}
          keyboardShouldPersistTaps="handled"
          windowSize={5}
          contentContainerStyle={styles.list}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.s, paddingBottom: space.section },
});
