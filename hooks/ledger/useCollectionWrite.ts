import { useTranslation } from 'react-i18next';
import type { CollectionItems } from '@/core/ledger/sync/collections';
import type { Version } from '@/core/ledger/sync/merge';
import { storeVersions } from '@/stores/ledger/ledger';
import { useSession } from '@/stores/user/session';
import type { Refusal } from './useTradeCommit';

export type CollectionWrite = <Name extends 'accounts' | 'plans'>(
  collection: Name,
  versions: readonly Version<CollectionItems[Name]>[],
) => Promise<Refusal | null>;

/** Stores accounts or plans, which change no figure and so need no replay. Null means that they are stored. */
export function useCollectionWrite(): CollectionWrite {
  const { t } = useTranslation();
  const uid = useSession((session) => session.account?.uid);
  return async (collection, versions) => {
    if (uid === undefined) return { text: t('account.signInToSave') };
    return storeVersions(uid, collection, versions).then(
      () => null,
      () => ({ text: t('error.storageFull') }),
    );
  };
}
