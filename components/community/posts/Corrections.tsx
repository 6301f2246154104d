import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/scales';
import type { Post } from '@/core/community/post';
import { usePalette } from '@/hooks/common/usePalette';
import { useTranslation } from '@/hooks/common/useTranslation';
import { localDateTime } from '@/locales/text/times';
import { Text } from '@/components/ui/Text';
import { LinkedText } from '../LinkedText';

export function Corrections({
  post: { corrections = {} },
}: {
  post: Pick<Post<number>, 'corrections'>;
}): ReactElement[] {
  const { t } = useTranslation();
  const backgroundColor = usePalette().tints.information;
  return Object.entries(corrections).map(([place, { text, at }]) => (
    <View key={place} style={[styles.correction, { backgroundColor }]}>
      <Text kind="tag" tone="information">
        {t('correction.dated', { time: localDateTime(at) })}
      </Text>
      <LinkedText kind="note" text={text} />
    </View>
  ));
}

const styles = StyleSheet.create({
  correction: { gap: space.hair, padding: space.m, borderRadius: radius.control },
});
