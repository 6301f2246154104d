/** The device's storage, as the ledger and the market cache see it. */
export interface KeyValue {
  get(keys: readonly string[]): Promise<(string | null)[]>;
  /** Each row is written whole or not at all. Together they need not be. */
  set(rows: readonly (readonly [key: string, value: string])[]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}
