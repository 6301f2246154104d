export const MAX_WATCHED = 100;
