import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { FactStrip } from '@/components/ui/figures/Facts';
import { ItemLine } from '@/components/ui/ItemLine';
import { Pill, PillRow } from '@/components/ui/Pill';
import { keysOf } from '@/core/common/collections/records';
import { formatWhole } from '@/core/common/format';
import type { RowStatus } from '@/core/ledger/import/rowOutcomes';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { ImportView } from '@/hooks/ledger/moveIn/useImport';
import { AccountSheet } from '../accounts/AccountSheet';
import { ColumnsSheet } from './ColumnsSheet';
import { ROW_STATUS_STYLES } from './ReviewedRowCard';

interface ImportSummaryProps {
  fileName: string;
  view: ImportView;
  countOf: (status: RowStatus) => number;
  onStartOver: () => void;
}

const ALWAYS_COUNTED: RowStatus[] = ['new', 'alreadyImported', 'refused'];

/** The file, how many of its rows go which way, and the ways to read it otherwise. */
export function ImportSummary({ fileName, view, countOf, onStartOver }: ImportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'columns' | 'account' | null>(null);
  const { layout, trades } = view.statement;
  const counts = keysOf(ROW_STATUS_STYLES)
    .filter((status) => countOf(status) > 0 || ALWAYS_COUNTED.includes(status))
    .map((status) => ({
      label: t(`importing.status.${status}`),
      text: formatWhole(countOf(status)),
      tone: countOf(status) > 0 ? ROW_STATUS_STYLES[status].tone : ('faint' as const),
    }));
  return (
    <>
      <Card>
        <ItemLine
          tileIcon={{ icon: 'file-text', tone: 'accent' }}
          title={fileName}
          detail={t(`importing.content.${layout?.content ?? 'unread'}`)}
        />
        {view.review && <FactStrip kind="feature" facts={counts} />}
      </Card>
      <PillRow>
        <Pill icon="x" label={t('importing.startOver')} onPress={onStartOver} />
        {layout && <Pill icon="columns" label={t('importing.columns')} onPress={() => setSheet('columns')} />}
        {trades.some((row) => row.accountName === '') && (
          <Pill icon="plus" label={t('accounts.add')} onPress={() => setSheet('account')} />
        )}
      </PillRow>
      {sheet === 'columns' && layout && (
        <ColumnsSheet layout={layout} onChange={(columns) => view.answer({ columns })} onClose={() => setSheet(null)} />
      )}
      {sheet === 'account' && (
        <AccountSheet onSaved={({ id }) => view.choose({ chosenAccountId: id })} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
