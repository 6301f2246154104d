import { useState, type ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { PortfolioSnapshot } from '@/lib/portfolios/log';
import { Sheet } from '@/components/onDemand';
import { Pill } from '@/components/ui/Pill';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { Text } from '@/components/ui/Text';
import { toast } from '@/lib/common/toast';
import { NoteField } from './Fields';
import { useLogEntry } from './usePortfolioWrite';

interface CloseSheetProps {
  portfolio: PortfolioSnapshot;
  note: string;
  onNote: (note: string) => void;
  onClose: () => void;
}

function CloseSheet({ portfolio, note, onNote, onClose }: CloseSheetProps): ReactElement {
  const { t } = useTranslation();
  const { run, button } = useLogEntry(portfolio, () => {
    onClose();
    toast(t('closePortfolio.done'));
  });
  return (
    <Sheet title={t('closePortfolio.question')} onClose={onClose}>
      <Text tone="supporting">{t('closePortfolio.body')}</Text>
      <NoteField inSheet label={t('closePortfolio.note')} value={note} onChangeText={onNote} />
      <SubmitButton
        {...button}
        look="danger"
        label={t('closePortfolio.confirm')}
        onPress={() => run({ after: {}, note: note.trim() || null, isPublic: portfolio.isPublic })}
      />
    </Sheet>
  );
}

export function CloseButton({ portfolio }: { portfolio: PortfolioSnapshot }): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  // Held here, so that a sheet which is swiped away loses no typing.
  const [note, setNote] = useState('');
  return (
    <>
      <Pill icon="archive" label={t('closePortfolio.action')} onPress={() => setIsAsking(true)} />
      {isAsking && <CloseSheet portfolio={portfolio} note={note} onNote={setNote} onClose={() => setIsAsking(false)} />}
    </>
  );
}
