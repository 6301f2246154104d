import type { ledgerMethods as english } from '../en/ledgerMethods';

export const ledgerMethods: typeof english = {};
