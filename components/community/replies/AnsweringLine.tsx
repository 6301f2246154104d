import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { useTranslation } from '@/hooks/common/useTranslation';
import { usePerson } from '@/hooks/community/usePerson';
import { Text } from '@/components/ui/Text';
import { RoleBadge } from '../people/RoleBadge';

export function AnsweringLine({ uid }: { uid: string }): ReactElement {
  const { t } = useTranslation();
  const person = usePerson(uid).data;
  return (
    <View style={styles.line}>
      <Text kind="note" tone="supporting" numberOfLines={1} style={styles.name}>
        {t('reply.answering', { name: person === null ? t('person.deleted') : (person?.displayName ?? '…') })}
      </Text>
      {person && <RoleBadge of={person.role} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s, flexShrink: 1 },
  name: { flexShrink: 1 },
});
