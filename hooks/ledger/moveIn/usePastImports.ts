import { useMemo } from 'react';
import { pastImports, type ImportedLedger, type PastImport } from '@/core/ledger/import/history';
import { useImportUpdates } from '@/stores/ledger/importUpdates';
import { useSession } from '@/stores/user/session';

export function usePastImports(ledger: ImportedLedger | undefined): PastImport[] {
  const uid = useSession((session) => session.account?.uid);
  const updates = useImportUpdates(({ byUid }) => (uid ? byUid[uid] : undefined));
  return useMemo(() => (ledger ? pastImports(ledger, updates) : []), [ledger, updates]);
}
