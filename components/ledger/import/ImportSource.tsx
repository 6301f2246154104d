import { useState, type ReactElement } from 'react';
import { FileError } from '@/core/ledger/import/sheet';
import { useAsyncAction } from '@/hooks/common/useAsyncAction';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { OpenedFile } from '@/hooks/ledger/moveIn/useStatement';
import { clipboardText, pickFile } from '@/lib/ledger/pickFile';
import { sheetsOf, type ChosenFile } from '@/lib/ledger/readFile';
import { fileErrorText } from '@/locales/text/importing';
import { Button, ButtonRow } from '../../ui/Button';
import { Choice } from '@/components/ui/forms/Choice';
import { TextField } from '@/components/ui/forms/Input';
import { Notice } from '../../ui/Notice';
import { Prompt } from '../../ui/Prompt';
import { toast } from '@/lib/common/toast';
import { Progress } from './Progress';
import { StatementHelpSheet } from './StatementHelpSheet';

export interface ImportSourceProps {
  /** It outlasts the preview, so that a row can be mended and checked again. */
  cells: string;
  onCells: (cells: string) => void;
  onOpened: (file: OpenedFile) => void;
}

const SOURCES = ['file', 'paste'] as const;

export function ImportSource({ cells, onCells, onOpened }: ImportSourceProps): ReactElement {
  const { t } = useTranslation();
  const [from, setFrom] = useState<(typeof SOURCES)[number]>(cells ? 'paste' : 'file');
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const opening = useAsyncAction(async (getSource: () => Promise<ChosenFile | string | null>) => {
    const source = await getSource();
    if (source === '') toast(t('importing.clipboardEmpty'), 'error');
    if (!source) return;
    const name = typeof source === 'string' ? t('importing.pasted') : source.name;
    onOpened({ sheets: await sheetsOf(source), name, atMs: Date.now() });
  });

  const { error, isBusy } = opening;
  return (
    <>
      <Choice
        label={t('importing.source')}
        options={SOURCES}
        labelOf={(source) => t(`importing.from.${source}`)}
        value={from}
        onChange={setFrom}
      />
      {isBusy && <Progress label={t('importing.step.reading')} />}
      {error && (
        <Notice tone="danger" text={error instanceof FileError ? fileErrorText(t, error) : t('fileError.notOpened')} />
      )}
      {from === 'file' ? (
        <Prompt picture="file-plus" title={t('importing.intro.title')} body={t('importing.intro.body')}>
          <Button
            icon="folder"
            label={t('importing.chooseFile')}
            isBusy={isBusy}
            onPress={() => opening.run(pickFile)}
          />
          <Button
            look="outlined"
            icon="help-circle"
            label={t('statementHelp.title')}
            onPress={() => setIsHelpOpen(true)}
          />
        </Prompt>
      ) : (
        <>
          <TextField
            multiline
            numberOfLines={8}
            label={t('importing.cells')}
            hint={t('importing.cellsHint')}
            autoCapitalize="none"
            value={cells}
            onChangeText={onCells}
          />
          <ButtonRow>
            {cells.trim() === '' ? (
              <Button
                icon="clipboard"
                label={t('importing.fromClipboard')}
                isBusy={isBusy}
                onPress={() => opening.run(clipboardText)}
              />
            ) : (
              <Button
                icon="check"
                label={t('importing.check')}
                isBusy={isBusy}
                onPress={() => opening.run(() => Promise.resolve(cells))}
              />
            )}
          </ButtonRow>
        </>
      )}
      {isHelpOpen && <StatementHelpSheet onClose={() => setIsHelpOpen(false)} />}
    </>
  );
}
