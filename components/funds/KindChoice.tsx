import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import type { Catalogue } from '@/core/funds/catalogue/catalogue';
import { categoriesOf, type FundKind } from '@/core/funds/catalogue/screener';
import { FUND_TYPES } from '@/core/funds/fund';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Choice } from '../ui/forms/Choice';
import { Text } from '../ui/Text';

const TYPES = ['all', ...FUND_TYPES] as const;
const ANY_CATEGORY = '';

interface KindChoiceProps {
  catalogue: Catalogue;
  value: FundKind;
  onChange: (kind: FundKind) => void;
  look?: 'chips' | 'wrapped';
}

/** The six types, and under them the chosen type's categories if it has several. */
export function KindChoice({
  catalogue,
  value: { type, category },
  onChange,
  look = 'chips',
}: KindChoiceProps): ReactElement {
  const { t } = useTranslation();
  const categories = useMemo(() => categoriesOf(catalogue, type), [catalogue, type]);
  return (
    <View>
      <Choice
        look={look}
        label={t('funds.type')}
        options={TYPES}
        labelOf={(each) => t(`fundType.${each}`)}
        value={type}
        onChange={(chosen) => onChange({ type: chosen, category: undefined })}
      />
      {categories.length > 1 && look === 'wrapped' && (
        <Text kind="label" tone="supporting" style={styles.label}>
          {t('funds.category')}
        </Text>
      )}
      {categories.length > 1 && (
        <Choice
          key={type}
          look={look}
          label={t('funds.category')}
          options={[ANY_CATEGORY, ...categories]}
          labelOf={(each) => each || t('funds.anyCategory')}
          value={category ?? ANY_CATEGORY}
          onChange={(chosen) => onChange({ type, category: chosen || undefined })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginVertical: space.s },
});
