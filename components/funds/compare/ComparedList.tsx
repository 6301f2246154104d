import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { MAX_COMPARED } from '@/core/funds/comparison';
import { useTrayWrites } from '@/hooks/funds/useTrayWrites';
import { useTrays, type TrayKind } from '@/stores/funds/trays';
import { openFund, openManager } from '@/components/links';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Prompt } from '@/components/ui/Prompt';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { toast } from '@/lib/common/toast';
import { Touchable } from '@/components/ui/Touchable';
import { COMPARED_TONES, letterAt } from './tones';

interface ComparedListProps {
  kind: TrayKind;
  /** What tells two of one name apart. */
  detailOf: (id: string) => string | null | undefined;
  onAdd: () => void;
}

/** Who is being compared, with their letters, and the way to change that. */
export function ComparedList({ kind, detailOf, onAdd }: ComparedListProps): ReactElement {
  const { t } = useTranslation();
  const items = useTrays((trays) => trays[kind]);
  const tray = useTrayWrites(kind);
  const open = kind === 'funds' ? openFund : openManager;
  const addButton = (
    <Button
      look={items.length < 2 ? 'filled' : 'plain'}
      icon="plus"
      label={t(`compare.${kind}.add`)}
      onPress={items.length < MAX_COMPARED ? onAdd : () => toast(t('compare.full'), 'error')}
    />
  );
  if (items.length === 0)
    return (
      <Prompt picture="columns" title={t('compare.none')} body={t(`compare.${kind}.needTwo`)}>
        {addButton}
      </Prompt>
    );
  return (
    <Card style={styles.card}>
      {items.map(({ id, name }, place) => (
        <View key={id} style={styles.line}>
          <Tag tone={COMPARED_TONES[place]} label={letterAt(place)} />
          <Touchable onPress={() => open(id)} style={styles.name}>
            <Text kind="label">{name}</Text>
            <Text kind="fine" tone="faint">
              {detailOf(id)}
            </Text>
          </Touchable>
          <IconButton look="plain" icon="x" label={t('common.remove', { name })} onPress={() => tray.remove(id)} />
        </View>
      ))}
      {items.length < 2 && <Text tone="supporting">{t(`compare.${kind}.needTwo`)}</Text>}
      {addButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.m, marginRight: -space.m },
  name: { flex: 1 },
});
