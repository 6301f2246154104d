import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PortfolioRecord } from '@/core/portfolios/record/record';
import { Sheet } from '@/components/onDemand';
import { Pill } from '@/components/ui/Pill';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { Text } from '@/components/ui/Text';
import { toast } from '@/lib/common/toast';
import { NoteField } from './Fields';
import { useLogEntry } from './useLogEntry';

interface CloseSheetProps {
  record: PortfolioRecord;
  note: string;
  onNote: (note: string) => void;
  onClose: () => void;
}

function CloseSheet({ record, note, onNote, onClose }: CloseSheetProps): ReactElement {
  const { t } = useTranslation();
  const { run, button } = useLogEntry(record, () => {
    onClose();
    toast(t('closePortfolio.done'));
  });
  return (
    <Sheet title={t('closePortfolio.question')} onClose={onClose}>
      <Text tone="supporting">{t('closePortfolio.body')}</Text>
      <NoteField inSheet value={note} onChangeText={onNote} />
      <SubmitButton
        {...button}
        look="danger"
        label={t('closePortfolio.confirm')}
        onPress={() => run({ after: {}, note: note.trim() || null, isPublic: record.isPublic })}
      />
    </Sheet>
  );
}

export function CloseButton({ record }: { record: PortfolioRecord }): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  // Held here, so that a sheet which is swiped away loses no typing.
  const [note, setNote] = useState('');
  return (
    <>
      <Pill icon="archive" label={t('closePortfolio.action')} onPress={() => setIsAsking(true)} />
      {isAsking && <CloseSheet record={record} note={note} onNote={setNote} onClose={() => setIsAsking(false)} />}
    </>
  );
}
