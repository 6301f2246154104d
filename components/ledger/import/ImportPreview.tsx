import { useMemo, useState, type ReactElement } from 'react';
import { formatWhole } from '@/core/common/format';
import { groupBy } from '@/core/common/collections/groupBy';
import type { ImportReview } from '@/core/ledger/import/review/review';
import type { ReviewedRow, RowStatus } from '@/core/ledger/import/rowOutcomes';
import { MAX_TRADES } from '@/core/ledger/model/trade';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useImport, type ImportView } from '@/hooks/ledger/moveIn/useImport';
import type { OpenedFile } from '@/hooks/ledger/moveIn/useStatement';
import { fileErrorText } from '@/locales/text/importing';
import { DataFrame } from '../../frame/DataFrame';
import { Button } from '../../ui/Button';
import { Choice } from '@/components/ui/forms/Choice';
import { Notice } from '../../ui/Notice';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { LedgerScreen } from '../LedgerScreen';
import { ImportQuestions } from './ImportQuestions';
import { ImportSettings } from './ImportSettings';
import { ImportSummary } from './ImportSummary';
import { Progress } from './Progress';
import { ReviewedRowCard } from './ReviewedRowCard';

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
    // A bill is mostly other spending, which would bury its trades.
    ['all', [...rows.filter((row) => row.status !== 'passedOver'), ...(byStatus.get('passedOver') ?? [])]],
    ['refused', byStatus.get('refused')],
    ['toCheck', toCheck],
    ['new', byStatus.get('new')],
    ['updated', byStatus.get('updated')],
    ['alreadyImported', byStatus.get('alreadyImported')],
    ['passedOver', byStatus.get('passedOver')],
  ];
  return new Map(groups.flatMap(([filter, own]) => (own?.length ? [[filter, own]] : [])));
}

function ImportButton({ view, review }: { view: ImportView; review: ImportReview }): ReactElement {
  const { t } = useTranslation();
  const count = review.trades.length;
  const label =
    count > 0 ? t('importing.confirm', { count }) : t('importing.confirmUpdates', { count: review.updates.length });
  if (count + review.updates.length === 0)
    return (
      <Notice
        tone="information"
        text={t(review.questions.length > 0 ? 'importing.answerFirst' : 'importing.nothingNew')}
      />
    );
  const sizes = { held: formatWhole(view.storedCount), added: formatWhole(count) };
  return (
    <SubmitButton
      restriction={view.storedCount + count > MAX_TRADES ? t('importing.overLimit', sizes) : undefined}
      error={view.saveError}
      label={view.isSaving ? t('importing.step.saving') : label}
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
    <LedgerScreen title={t('importing.title')} footer={review && <ImportButton view={view} review={review} />}>
      <DataFrame
        source={source}
        rows={{
          of: () => groups.get(filter) ?? [],
          keyOf: (row) => String(row.key),
          render: (row) => <ReviewedRowCard row={row} view={view} />,
        }}
      >
        {() => (
          <>
            <ImportSummary fileName={file.name} view={view} countOf={countOf} onStartOver={onStartOver} />
            {fileError && <Notice tone="danger" text={fileErrorText(t, fileError)} />}
            {view.statement.needsNames && <Progress label={t('importing.step.names')} />}
            {pricing && <Progress label={t('importing.step.pricing', pricing)} {...pricing} />}
            {view.lacksPrices && (
              <Notice tone="danger" text={t('importing.noPrices')}>
                <Button look="outlined" label={t('common.tryAgain')} onPress={() => void source.refresh()} />
              </Notice>
            )}
            <ImportQuestions view={view} />
            {review && <ImportSettings view={view} review={review} />}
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
