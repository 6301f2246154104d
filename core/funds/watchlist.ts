export const MOST_WATCHED = 100;
