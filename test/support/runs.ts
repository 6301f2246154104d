/** How many cases a slow property test tries. The quick run tries the first quarter of the full run's. */
export const runsOf = (fullCount) => (process.env.RINGWOOD_FULL_TESTS ? fullCount : Math.ceil(fullCount / 4));
