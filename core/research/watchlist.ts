export const MOST_WATCHED = 100;

/** `users/{uid}/lists/watchlist`, in the order added. */
export interface Watchlist {
  codes: string[];
}
