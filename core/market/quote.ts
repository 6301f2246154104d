/** A row of `market/quotes`: an index's latest price. */
export interface Quote {
  code: string;
  name: string;
  price: number;
  changePct: number;
  atMs: number;
}
