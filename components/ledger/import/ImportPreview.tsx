import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWhole } from '@/core/common/format';
import { groupBy } from '@/core/common/collections/groupBy';
import { ROW_STATUSES, type ReviewedRow, type RowStatus } from '@/core/ledger/import/review/review';
import { MAX_TRADES } from '@/core/ledger/model/trade';
import { useImport, type ImportView, type OpenedFile } from '@/hooks/ledger/useImport';
import { fileErrorText } from '@/locales/text/importing';
import { DataFrame } from '../../frame/DataFrame';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Choice } from '@/components/ui/forms/Choice';
import { FactStrip } from '../../ui/Facts';
import { Notice } from '../../ui/Notice';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { Text } from '../../ui/Text';
import { LedgerScreen } from '../LedgerScreen';
import { ImportSettings } from './ImportSettings';
import { Progress } from './Progress';
import { ReviewedRowCard, ROW_STATUS_STYLES } from './ReviewedRowCard';

interface ImportPreviewProps {
  file: OpenedFile;
  onSaved: () => void;
  onStartOver: () => void;
}

type Filter = RowStatus | 'toCheck' | 'all';

function rowsByFilter(rows: ReviewedRow[] = []): Map<Filter, ReviewedRow[]> {
  const toCheck = rows.filter((row) => row.status === 'new' && row.warning);
  const byStatus = groupBy(rows, (row) => row.status);
  const groups: [Filter, ReviewedRow[] | undefined][] = [
    ['all', rows],
    ['refused', byStatus.get('refused')],
    ['toCheck', toCheck],
    ['new', byStatus.get('new')],
    ['alreadyImported', byStatus.get('alreadyImported')],
  ];
  return new Map(groups.flatMap(([filter, own]) => (own?.length ? [[filter, own]] : [])));
}

function ImportButton({ view, count }: { view: ImportView; count: number }): ReactElement {
  const { t } = useTranslation();
  if (count === 0) return <Notice tone="information" text={t('importing.nothingNew')} />;
  const sizes = { held: formatWhole(view.heldCount), added: formatWhole(count) };
  return (
    <SubmitButton
      restriction={view.heldCount + count > MAX_TRADES ? t('importing.overLimit', sizes) : undefined}
      error={view.saveError}
      label={view.isSaving ? t('importing.step.saving') : t('importing.confirm', { count })}
      isBusy={view.isSaving}
      onPress={view.save}
    />
  );
}

export function ImportPreview({ file, onSaved, onStartOver }: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const source = useImport(file, onSaved);
  const view = source.data;
  const { review, fileError, pricing } = view;
  const groups = useMemo(() => rowsByFilter(review?.rows), [review]);
  const [chosen, setChosen] = useState<Filter>('all');
  const filter = groups.has(chosen) ? chosen : 'all';
  const countOf = (each: Filter): number => groups.get(each)?.length ?? 0;
  return (
    <LedgerScreen
      title={t('importing.title')}
      footer={review && <ImportButton view={view} count={review.trades.length} />}
    >
      <DataFrame
        source={source}
        rows={{
          of: () => groups.get(filter) ?? [],
          keyOf: (row) => String(row.line.number),
          render: (row) => <ReviewedRowCard row={row} view={view} />,
        }}
      >
        {() => (
          <>
            <Text role="heading" kind="feature" numberOfLines={2}>
              {file.name}
            </Text>
            {fileError && <Notice tone="danger" text={fileErrorText(t, fileError)} />}
            {pricing && <Progress label={t('importing.step.pricing', pricing)} {...pricing} />}
            {view.lacksPrices && (
              <Notice tone="danger" text={t('importing.noPrices')}>
                <Button look="outlined" label={t('common.tryAgain')} onPress={() => void source.refresh()} />
              </Notice>
            )}
            {review && (
              <Card>
                <FactStrip
                  kind="feature"
                  facts={ROW_STATUSES.map((status) => ({
                    label: t(`importing.status.${status}`),
                    text: formatWhole(countOf(status)),
                    tone: groups.has(status) ? ROW_STATUS_STYLES[status].tone : 'faint',
                  }))}
                />
              </Card>
            )}
            <ImportSettings view={view} onStartOver={onStartOver} />
            {groups.has('toCheck') && (
              <Notice tone="warning" text={t('importing.warnings', { count: countOf('toCheck') })} />
            )}
            {groups.size > 2 && (
              <Choice
                look="chips"
                label={t('importing.show')}
                options={[...groups.keys()]}
                labelOf={(each) => t(`importing.status.${each}`)}
                value={filter}
                onChange={setChosen}
              />
            )}
          </>
        )}
      </DataFrame>
    </LedgerScreen>
  );
}
