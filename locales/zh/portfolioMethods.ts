import type { portfolioMethods as english } from '../en/portfolioMethods';

export const portfolioMethods: typeof english = {};
