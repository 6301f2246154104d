/** A callable function's name, carrying the types that the app and the server agree on. */
export interface Call<Request, Reply = null> {
  /** A function in a group is named `group-function`. */
  name: string;
  types?: [Request, Reply];
}

/** Sent with a refusal that the app has its own words for. */
export interface CallErrorDetails {
  reason: string;
}
