import type { analysis as english } from '../en/analysis';

export const analysis: typeof english = {};
