import type { TFunction } from 'i18next';
import { formatUnits } from '@/core/common/format';
import { scaledSizeOf } from '@/core/ledger/import/cells/numberCells';
import { MIXED_READINGS } from '@/core/ledger/import/read/conventions';
import type { Layout } from '@/core/ledger/import/read/layout';
import type { Answers, FileQuestion } from '@/core/ledger/import/read/statement';
import type { RowQuestion } from '@/core/ledger/import/review/review';
import { truncated, columnText } from './importing';

export interface AskedQuestion {
  text: string;
  options: { label: string; answer: Answers }[];
}

export function askedQuestion(t: TFunction, question: FileQuestion, layout: Layout | null): AskedQuestion {
  if (question.about === 'sheet')
    return {
      text: t('importQuestion.sheet'),
      options: question.names.map((sheet) => ({ label: sheet, answer: { sheet } })),
    };
  if (question.about === 'mixed')
    return {
      text: t('importQuestion.mixed', {
        column: truncated(question.column),
        line: question.line,
        text: truncated(question.text),
      }),
      options: MIXED_READINGS.map((mixed) => ({ label: t(`importQuestion.counts.${mixed}`), answer: { mixed } })),
    };
  if (question.about === 'dateOrder' || question.about === 'decimalMark') {
    const options =
      question.about === 'dateOrder'
        ? question.orders.map((dateOrder) => ({ label: t(`importQuestion.order.${dateOrder}`), answer: { dateOrder } }))
        : (['.', ','] as const).map((decimalMark) => ({
            label: formatUnits(scaledSizeOf(question.cell, decimalMark, 2)),
            answer: { decimalMark },
          }));
    return {
      text: t(`importQuestion.${question.about}`, { line: question.line, text: truncated(question.text) }),
      options,
    };
  }

  const { about, field, places } = question;
  const titles = places.map((place) => (layout ? columnText(t, layout, place) : ''));
  const options: AskedQuestion['options'] = places.map((place, index) => ({
    label: about === 'unknownUnit' ? t('importQuestion.takeAsIs') : titles[index],
    answer: { columns: { [field]: place } },
  }));
  if (about === 'unknownUnit')
    options.push({ label: t('importQuestion.leaveOut'), answer: { columns: { [field]: null } } });
  if (about === 'missingColumn' && field === 'type')
    for (const kind of ['buy', 'opening'] as const)
      options.push({ label: t(`importQuestion.allAre.${kind}`), answer: { kind } });
  const key = options.length === 0 ? 'noColumn' : about;
  return { text: t(`importQuestion.${key}`, { field: t(`importField.${field}`), column: titles[0] }), options };
}

export function rowQuestionText(t: TFunction, question: RowQuestion, nameOf = (code: string): string => code): string {
  return question.about === 'reinvested'
    ? t('importQuestion.reinvested', { fund: nameOf(question.fundCode), date: question.date })
    : t(`importQuestion.${question.about}`, { text: truncated(question.text), count: question.rowCount });
}
