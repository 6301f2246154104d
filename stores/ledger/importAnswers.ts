import type { WordAnswer } from '@/core/ledger/import/read/subjects';
import { storedOnDevice } from '../common/storedOnDevice';

const MAX_REMEMBERED_ANSWERS = 500;

/** What each user has said of the type words and fund names in their files, the latest last. */
export const useImportAnswers = storedOnDevice<{ byUid: Partial<Record<string, WordAnswer[]>> }>('importAnswers', {
  byUid: {},
});

function update(uid: string, change: (answers: WordAnswer[]) => WordAnswer[] | undefined): void {
  useImportAnswers.setState(({ byUid }) => ({ byUid: { ...byUid, [uid]: change(byUid[uid] ?? []) } }));
}

function without(answers: readonly WordAnswer[], { about, text }: WordAnswer): WordAnswer[] {
  return answers.filter((answer) => answer.about !== about || answer.text !== text);
}

export function rememberAnswer(uid: string, answer: WordAnswer): void {
  update(uid, (answers) => [...without(answers, answer), answer].slice(-MAX_REMEMBERED_ANSWERS));
}

export function forgetAnswer(uid: string, answer: WordAnswer): void {
  update(uid, (answers) => without(answers, answer));
}

export function forgetAllAnswers(uid: string): void {
  if (useImportAnswers.getState().byUid[uid]) update(uid, () => undefined);
}
