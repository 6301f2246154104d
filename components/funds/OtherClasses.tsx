import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import type { ShareClass } from '@/core/funds/catalogue/families';
import { shareClassOf } from '@/core/funds/names';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface OtherClassesProps {
  classes: readonly ShareClass[];
  onPick: (fund: ShareClass) => void;
}

/** The foot of a family's row, with a button for each share class that the row does not show. */
export function OtherClasses({ classes, onPick }: OtherClassesProps): ReactElement {
  const { t } = useTranslation();
  const labelOf = (name: string, { code, isSilent }: ShareClass): string =>
    [name, code, isSilent && t('funds.silent')].filter(Boolean).join(' ');
  return (
    <View style={styles.line}>
      <Text kind="fine" tone="faint">
        {t('funds.otherClasses', { count: classes.length })}
      </Text>
      {classes.map((fund) => (
        <Touchable key={fund.code} aria-label={labelOf(fund.name, fund)} onPress={() => onPick(fund)}>
          <Tag tone={fund.isSilent ? 'supporting' : 'accent'} label={labelOf(shareClassOf(fund.name), fund)} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
    paddingHorizontal: space.gutter,
  },
});
