import type { portfolios as english } from '../en/portfolios';

export const portfolios: typeof english = {};
