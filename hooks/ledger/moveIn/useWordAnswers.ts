import type { WordAnswer } from '@/core/ledger/import/read/subjects';
import { forgetAnswer, rememberAnswer, useImportAnswers } from '@/stores/ledger/importAnswers';
import { useSession } from '@/stores/user/session';

export interface WordAnswers {
  words: readonly WordAnswer[];
  remember: (answer: WordAnswer) => void;
  forget: (answer: WordAnswer) => void;
}

const NONE: WordAnswer[] = [];

/** What the user has said of type words and fund names, in this file or an earlier one. A guest's is not kept. */
export function useWordAnswers(): WordAnswers {
  const uid = useSession((session) => session.account?.uid);
  return {
    words: useImportAnswers(({ byUid }) => (uid ? byUid[uid] : undefined)) ?? NONE,
    remember(answer) {
      if (uid) rememberAnswer(uid, answer);
    },
    forget(answer) {
      if (uid) forgetAnswer(uid, answer);
    },
  };
}
