import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { shareClassOf, type NamedFund } from '@/core/funds/names';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Tag } from '../ui/Tag';
import { FinePrint } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export type OtherClass = NamedFund & { isSilent?: boolean };

interface OtherClassesProps {
  classes: readonly OtherClass[];
  /** Just their letters, over the end of the row's last line. Otherwise they have a line of their own. */
  isInCorner: boolean;
  onPick: (fund: NamedFund) => void;
}

/** Whether one letter says all there is to say of each class. */
export function areLettered(classes: readonly OtherClass[]): boolean {
  return classes.every(({ name, isSilent }) => !isSilent && shareClassOf(name).length === 1);
}

/** A button for each share class that a family's row does not show. */
export function OtherClasses({ classes, isInCorner, onPick }: OtherClassesProps): ReactElement {
  const { t } = useTranslation();
  const labelOf = (name: string, { code, isSilent }: OtherClass): string =>
    [name, code, isSilent && t('funds.silent')].filter(Boolean).join(' ');
  return (
    <View style={isInCorner ? styles.corner : styles.line}>
      {!isInCorner && <FinePrint>{t('funds.otherClasses', { count: classes.length })}</FinePrint>}
      {classes.map((fund) => (
        <Touchable
          key={fund.code}
          aria-label={labelOf(fund.name, fund)}
          onPress={() => onPick(fund)}
          style={isInCorner && styles.letter}
        >
          <Tag
            tone={fund.isSilent ? 'supporting' : 'accent'}
            label={
              isInCorner
                ? t('funds.classLetter', { letter: shareClassOf(fund.name) })
                : labelOf(shareClassOf(fund.name), fund)
            }
          />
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
    marginTop: -space.s,
    paddingHorizontal: space.m,
  },
  corner: { position: 'absolute', right: space.s, bottom: space.xs, flexDirection: 'row' },
  letter: { alignItems: 'flex-end', justifyContent: 'flex-end' },
});
