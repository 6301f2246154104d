import type { Call } from '../common/documents/call';

/** Why a name cannot be used. */
export type NameError = { kind: 'blockedWord'; word: string } | { kind: 'reserved' };

/** A guest may call it, so that the sign-up form can reject a name before the account exists. */
export const CHECK_NAME: Call<{ displayName: string }, NameError | null> = { name: 'checkName' };
