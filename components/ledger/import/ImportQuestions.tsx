import type { ReactElement } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Pill, PillRow } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { keysOf } from '@/core/common/collections/records';
import { TYPE_ANSWERS } from '@/core/ledger/import/cells/typeWords';
import type { RowQuestion } from '@/core/ledger/import/review/review';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { ImportView } from '@/hooks/ledger/moveIn/useImport';
import { useWordAnswers } from '@/hooks/ledger/moveIn/useWordAnswers';
import { askedQuestion, rowQuestionText } from '@/locales/text/importQuestions';
import { FundNameChoice } from './FundNameChoice';

function RowAnswers({ question, view }: { question: RowQuestion; view: ImportView }): ReactElement {
  const { t } = useTranslation();
  const { remember } = useWordAnswers();
  if (question.about === 'reinvested') {
    const answer = (wasReinvested: boolean): void =>
      view.choose({ reinvestedByHolding: { ...view.choices.reinvestedByHolding, [question.holding]: wasReinvested } });
    return (
      <ButtonRow>
        <Button look="outlined" label={t('importQuestion.wasReinvested')} onPress={() => answer(true)} />
        <Button look="outlined" label={t('importQuestion.wasCash')} onPress={() => answer(false)} />
      </ButtonRow>
    );
  }
  const { about, text } = question;
  return about === 'fundName' ? (
    <FundNameChoice name={text} names={view.names} onPick={(code) => remember({ about, text, code })}>
      <Pill icon="slash" label={t('importQuestion.noFund')} onPress={() => remember({ about, text, code: null })} />
    </FundNameChoice>
  ) : (
    <PillRow>
      {keysOf(TYPE_ANSWERS).map((type) => (
        <Pill key={type} label={t(`importQuestion.type.${type}`)} onPress={() => remember({ about, text, type })} />
      ))}
    </PillRow>
  );
}

/** One question at a time: first those about the whole file, then those about some of its rows. */
export function ImportQuestions({ view }: { view: ImportView }): ReactElement | null {
  const { t } = useTranslation();
  const { question, layout } = view.statement;
  if (question) {
    const { text, options } = askedQuestion(t, question, layout);
    return (
      <Notice tone="warning" text={text}>
        {options.map(({ label, answer }, place) => (
          <Button key={place} look="outlined" label={label} onPress={() => view.answer(answer)} />
        ))}
      </Notice>
    );
  }
  const questions = view.review?.questions ?? [];
  return questions.length === 0 ? null : (
    <Notice tone="warning" text={rowQuestionText(t, questions[0], (code) => view.fundOf(code)?.name ?? code)}>
      <RowAnswers question={questions[0]} view={view} />
      <Text kind="fine" tone="supporting">
        {t('importing.questionNumber', { count: questions.length })} · {t('importing.unanswered')}
      </Text>
    </Notice>
  );
}
