export const portfolioMethods = {};
