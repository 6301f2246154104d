import { useState, type ReactElement } from 'react';
import { Sheet } from '@/components/onDemand';
import { Button, ButtonRow } from '@/components/ui/Button';
import { TextField } from '@/components/ui/forms/Input';
import { MAX_PASTED_LENGTH, type PastedHolding } from '@/core/ledger/moveIn/pastedHoldings';
import { useAsyncAction } from '@/hooks/common/useAsyncAction';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useNameLookup } from '@/hooks/ledger/moveIn/useNameLookup';
import { usePastedHoldings } from '@/hooks/ledger/moveIn/usePastedHoldings';
import { clipboardText } from '@/lib/ledger/pickFile';

interface PasteHoldingsSheetProps {
  onRead: (holdings: PastedHolding[]) => void;
  onClose: () => void;
}

export function PasteHoldingsSheet({ onRead, onClose }: PasteHoldingsSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const names = useNameLookup(true);
  const holdingsIn = usePastedHoldings(names);
  const pasting = useAsyncAction(clipboardText, {
    onDone: (copied) => (copied ? type(copied) : setError(t('importing.clipboardEmpty'))),
  });

  function type(typed: string): void {
    setText(typed);
    setError(undefined);
  }
  function fillIn(): void {
    if (text.length > MAX_PASTED_LENGTH) return setError(t('pasteHoldings.tooLong'));
    const holdings = holdingsIn(text);
    if (holdings.length === 0) return setError(t('pasteHoldings.none'));
    onClose();
    onRead(holdings);
  }

  const footer = (
    <ButtonRow>
      {text.trim() === '' ? (
        <Button
          icon="clipboard"
          label={t('importing.fromClipboard')}
          isBusy={pasting.isBusy}
          onPress={() => pasting.run()}
        />
      ) : (
        <Button icon="check" label={t('pasteHoldings.action')} isBusy={!names} onPress={fillIn} />
      )}
    </ButtonRow>
  );
  return (
    <Sheet isTall title={t('pasteHoldings.title')} footer={footer} onClose={onClose}>
      <TextField
        inSheet
        multiline
        numberOfLines={10}
        label={t('pasteHoldings.label')}
        hint={t('pasteHoldings.hint')}
        placeholder={t('pasteHoldings.placeholder')}
        autoCapitalize="none"
        error={error}
        value={text}
        onChangeText={type}
      />
    </Sheet>
  );
}
