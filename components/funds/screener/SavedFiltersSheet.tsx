import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { conditionsOf } from '@/core/funds/catalogue/screener';
import { useAsyncAction } from '@/hooks/common/useAsyncAction';
import { useTranslation } from '@/hooks/common/useTranslation';
import {
  applySavedFilter,
  deleteSavedFilter,
  MAX_FILTER_NAME_LENGTH,
  saveFilter,
  useScreenerStore,
} from '@/stores/funds/screener';
import { Sheet } from '@/components/onDemand';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/forms/Input';
import { IconButton } from '@/components/ui/IconButton';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { filterText } from './screenFacts';

/** Names the filter in force, and lists those saved before. */
export function SavedFiltersSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { filter, saved } = useScreenerStore();
  const [name, setName] = useState('');
  const save = useAsyncAction(saveFilter, { showsError: true, onDoneIfMounted: onClose });
  const remove = useAsyncAction(deleteSavedFilter);
  return (
    <Sheet title={t('screener.saved.title')} onClose={onClose}>
      {conditionsOf(filter).length === 0 ? (
        <Text tone="supporting">{t('screener.saved.howTo')}</Text>
      ) : (
        <>
          <TextField
            inSheet
            label={t('screener.saved.name')}
            hint={filterText(t, filter)}
            error={save.errorText}
            maxLength={MAX_FILTER_NAME_LENGTH}
            value={name}
            onChangeText={(text) => {
              save.reset();
              setName(text);
            }}
          />
          <Button label={t('common.save')} onPress={() => save.run(name)} />
        </>
      )}
      {saved.length > 0 && (
        <Menu>
          {saved.map((each) => (
            <View key={each.name} style={styles.line}>
              <View style={styles.filter}>
                <MenuRow
                  icon="bookmark"
                  label={each.name}
                  detail={filterText(t, each.filter)}
                  onPress={() => {
                    applySavedFilter(each);
                    onClose();
                  }}
                />
              </View>
              <IconButton
                look="plain"
                icon="trash-2"
                label={t('screener.saved.delete', { name: each.name })}
                onPress={() => remove.run(each.name)}
              />
            </View>
          ))}
        </Menu>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s, marginRight: -space.m },
  filter: { flex: 1 },
});
