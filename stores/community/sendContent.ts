import { communityPaths } from '@/core/community/paths';
import type { QuotaKind } from '@/core/community/quota';
import { blockedWordIn, type BlockedWords } from '@/core/community/words';
import { WriteError } from '@/lib/common/errors';
import { fetchDoc } from '@/lib/common/firebase/firebase';
import { newId } from '@/lib/common/ids';
import { queryClient } from '@/lib/common/queries';
import { writeLimited } from '../common/limitedWrites';
import { actAs, userQueryKey, type Account } from '../user/session';
import {
  changePostDraft,
  discardPostDraft,
  postDraftKey,
  typedSince,
  usePostDrafts,
  type PostDraft,
} from './postDrafts';

/** The app did not send something that the user wrote or asked for. */
export class NotSentError extends WriteError {
  constructor(
    readonly reason:
      'blockedWord' | 'sentEarlier' | 'photoLost' | 'circleClosed' | 'tooManyFollowed' | 'tooManyCorrections',
    word = '',
  ) {
    super((t) => t(`writing.${reason}`, { word }));
  }
}

/** The rules deny a blocked word too, but cannot say which word it was. */
export async function requireNoBlockedWord(texts: readonly string[]): Promise<void> {
  const blocked = texts.length > 0 ? await fetchDoc<BlockedWords>(communityPaths.blockedWords) : null;
  const word = blockedWordIn(texts.join(' | '), blocked?.words ?? []);
  if (word !== undefined) throw new NotSentError('blockedWord', word);
}

const EVIDENCE_FIELDS = [
  'evidence',
  'mix',
  'from',
  'to',
  'rebalance',
  'amountFen',
  'every',
  'indexCode',
  'fundCode',
  'fundCodes',
  'period',
  'portfolioId',
];
const AUTHORED_FIELDS = ['title', 'text', 'tags', 'parentId', 'imageUrls', 'jpeg', ...EVIDENCE_FIELDS];

/** Whether the server already has documents with this content, as after an earlier try. */
async function areStored(docs: Record<string, object>): Promise<boolean> {
  const contentOf = (doc: unknown): string => JSON.stringify(doc, AUTHORED_FIELDS);
  for (const [path, doc] of Object.entries(docs)) if (contentOf(await fetchDoc(path)) !== contentOf(doc)) return false;
  return true;
}

interface DraftToSend {
  draft: PostDraft;
  /** The path of the circle, the post or the session that it is for. */
  parentPath: string;
  kind: QuotaKind;
  docs: Record<string, object>;
}

/** Discards the draft only once the server has exactly its content. Whatever was typed meanwhile stays as a new draft. */
export async function sendDraft(account: Account, { draft, parentPath, kind, docs }: DraftToSend): Promise<void> {
  const { uid } = account;
  const isNew = await actAs(account, async () => {
    await requireNoBlockedWord([draft.title ?? '', draft.text, ...draft.tags]);
    return writeLimited({ uid, kind, docs });
  });
  const isSent = isNew || (await areStored(docs));
  void queryClient.invalidateQueries({ queryKey: userQueryKey(uid, kind) });

  const key = postDraftKey(uid, parentPath);
  if (!isSent) {
    changePostDraft(key, () => ({ id: newId() }));
    throw new NotSentError('sentEarlier');
  }
  const current = usePostDrafts.getState()[key] ?? draft;
  const [text, answering] = [
    typedSince(draft, current),
    current.answering === draft.answering ? undefined : current.answering,
  ];
  if (text === '' && !answering) await discardPostDraft(key);
  else changePostDraft(key, () => ({ id: newId(), text, answering }));
}
