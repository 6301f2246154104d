import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/scales';
import { useFundSearch } from '@/hooks/useFundSearch';
import { Awaited } from '../frame/Awaited';
import { Sheet } from '../ui/Sheet';
import { FUND_LIST_BONES } from './FundResults';
import { FundRow } from './FundRow';
import { FundSearchInput } from './FundSearchInput';
import { NoMatches } from './NoMatches';

export function FundPicker({ onPick, onClose }: { onPick: (code: string) => void; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const source = useFundSearch(text);
  const matches = source.data;
  const pick = (code: string): void => {
    onClose();
    onPick(code);
  };
  return (
    <Sheet isTall title={t('funds.choose')} onClose={onClose}>
      <FundSearchInput inSheet value={text} onChange={setText} />
      {matches ? (
        <BottomSheetFlatList<number>
          data={matches.rows}
          keyExtractor={String}
          renderItem={({ item }) => (
            <FundRow fund={matches.fundAt(item)} marketDate={source.freshness.asOf} onPick={pick} />
          )}
          ListEmptyComponent={<NoMatches matches={matches} />}
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
          windowSize={5}
          contentContainerStyle={styles.list}
        />
      ) : (
        <Awaited source={source} bones={FUND_LIST_BONES} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.s, paddingBottom: space.section },
});
