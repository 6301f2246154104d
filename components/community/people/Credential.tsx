import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { shanghaiDate } from '@/core/common/dates';
import type { User } from '@/core/user/user';
import { Icon } from '@/components/ui/Icon';
import { FinePrint, Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/common/useTranslation';

/** What a moderator checked before approving a planner, and when. */
export function Credential({ of: { role, credential } }: { of: User<number> }): ReactElement | null {
  const { t } = useTranslation();
  if (role !== 'planner') return null;
  if (!credential) return <FinePrint>{t('planners.noCredential')}</FinePrint>;
  return (
    <View style={styles.line}>
      <Icon name="check-circle" tone="accent" />
      <View style={styles.words}>
        <Text kind="note">{credential.text}</Text>
        <FinePrint>{t('planners.checkedOn', { date: shanghaiDate(credential.checkedAt) })}</FinePrint>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.s },
  words: { flex: 1, gap: space.hair },
});
