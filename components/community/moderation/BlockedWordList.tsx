import { useState, type ReactElement } from 'react';
import { MAX_WORD_LENGTH } from '@/core/community/words';
import { useBlockedWords } from '@/hooks/community/useModeration';
import { useUndatedData } from '@/hooks/common/useScreenData';
import { useTranslation } from '@/hooks/common/useTranslation';
import { DataFrame } from '@/components/frame/DataFrame';
import { TextField } from '@/components/ui/forms/Input';
import { Pill, PillRow } from '@/components/ui/Pill';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { useModerationCommand } from './useModerationCommand';

export function BlockedWordList(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [adding, removing] = [useModerationCommand(() => setTyped('')), useModerationCommand()];
  const isBlank = typed.trim() === '';
  const add = (): void => void (isBlank || adding.run({ action: 'blockWord', word: typed }));
  return (
    <DataFrame hasNoFigures source={useUndatedData(useBlockedWords())} skeleton={['control', 'control', 'card']}>
      {(words) => (
        <>
          <TextField
            label={t('staff.words.word')}
            hint={t('staff.words.hint')}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={add}
            maxLength={MAX_WORD_LENGTH}
            autoCapitalize="none"
          />
          <SubmitButton
            icon="plus"
            label={t('common.add')}
            error={adding.errorText}
            isDisabled={isBlank}
            isBusy={adding.isBusy}
            onPress={add}
          />
          <SectionTitle title={t('staff.words.count', { count: words.length })} />
          <PillRow>
            {words.map((word) => (
              <Pill
                key={word}
                icon="x"
                label={word}
                spoken={t('common.remove', { name: word })}
                onPress={() => removing.run({ action: 'allowWord', word })}
              />
            ))}
          </PillRow>
        </>
      )}
    </DataFrame>
  );
}
