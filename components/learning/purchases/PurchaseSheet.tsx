import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import type { Course } from '@/core/learning/course';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Sheet } from '../../onDemand';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Notice } from '../../ui/Notice';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { Text } from '../../ui/Text';

interface PurchaseSheetProps {
  course: Course<number>;
  price: string;
  /** How the last try ended, if the course did not open. */
  outcome: string | undefined;
  error: string | undefined;
  isBusy: boolean;
  onBuy: () => void;
  onClose: () => void;
}

export function PurchaseSheet({
  course,
  price,
  outcome,
  error,
  isBusy,
  onBuy,
  onClose,
}: PurchaseSheetProps): ReactElement {
  const { t } = useTranslation();
  const restriction = useIsOnline() ? undefined : t('purchases.offline');
  const benefits = [
    ['book-open', t('purchases.allLessons', { count: course.lessons.length })],
    ['credit-card', t('purchases.once')],
    ['smartphone', t('purchases.everywhere')],
  ] as const;
  return (
    <Sheet title={t('purchases.sheetTitle')} onClose={onClose}>
      <Text kind="feature">{course.title}</Text>
      {benefits.map(([icon, words]) => (
        <View key={icon} style={styles.benefit}>
          <IconTile icon={icon} tone="paid" />
          <Text style={styles.words}>{words}</Text>
          <Icon name="check" tone="good" />
        </View>
      ))}
      {outcome && <Notice tone="information" text={outcome} />}
      <SubmitButton
        label={t('purchases.buyFor', { price })}
        restriction={restriction}
        error={error}
        isBusy={isBusy}
        onPress={onBuy}
      />
      <Text kind="fine" tone="faint" align="center">
        {t('purchases.terms')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1 },
});
