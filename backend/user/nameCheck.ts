import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { communityPaths } from '@/core/community/paths';
import { blockedWordIn, type BlockedWords } from '@/core/community/words';
import type { NameError } from '@/core/user/nameCheck';
import { isNameReserved, reservedNamePath, type ReservedName } from '@/core/user/reservedNames';
import { MAX_DISPLAY_NAME_LENGTH } from '@/core/user/user';
import { readDoc } from '../common/documents';

export const displayNameSchema = z.string().trim().min(1).max(MAX_DISPLAY_NAME_LENGTH);

/** Null if a new user may take this name. */
export async function nameErrorOf(db: Firestore, displayName: string): Promise<NameError | null> {
  const blocked = await readDoc<BlockedWords>(db, communityPaths.blockedWords);
  const word = blockedWordIn(displayName, blocked?.words ?? []);
  if (word !== undefined) return { kind: 'blockedWord', word };
  const reservation = await readDoc<ReservedName>(db, reservedNamePath(displayName));
  return isNameReserved(displayName, reservation, null) ? { kind: 'reserved' } : null;
}
