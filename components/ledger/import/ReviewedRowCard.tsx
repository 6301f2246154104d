import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/scales';
import type { ReviewedRow } from '@/core/ledger/import/review/review';
import type { ImportView } from '@/hooks/ledger/useImport';
import { warningText, rowErrorText } from '@/locales/text/importing';
import { tradeText, withAccount } from '@/locales/text/trades';
import { Card } from '../../ui/Card';
import { Tag, TagRow } from '../../ui/Tag';
import { Text } from '../../ui/Text';

export const ROW_STATUS_STYLES = {
  new: { icon: 'plus-circle', tone: 'accent' },
  alreadyImported: { icon: 'check', tone: 'supporting' },
  refused: { icon: 'alert-circle', tone: 'danger' },
} as const;

export function ReviewedRowCard({ row, view }: { row: ReviewedRow; view: ImportView }): ReactElement {
  const { t } = useTranslation();
  const fund = row.status === 'refused' ? undefined : view.fundOf(row.trade.fundCode);
  return (
    <Card style={styles.card}>
      <TagRow>
        <Tag {...ROW_STATUS_STYLES[row.status]} label={t(`importing.status.${row.status}`)} />
        <Text kind="fine" tone="faint">
          {t('importing.line', { number: row.line.number })}
        </Text>
        {row.status === 'new' && row.warning && <Tag tone="warning" label={warningText(t, row.warning)} />}
      </TagRow>
      <Text kind="label">{row.status === 'refused' ? rowErrorText(t, row.error) : fund?.name}</Text>
      <Text kind="note" tone="supporting" numberOfLines={row.status === 'refused' ? 3 : undefined}>
        {row.status === 'refused'
          ? row.line.cells.filter(Boolean).join(' · ')
          : withAccount(t, tradeText(t, row.trade, fund?.terms.currency), row.trade, view.accounts)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.m },
});
