export const portfolios = {};
