/** A callable function's name, carrying the types that the app and the server agree on. */
export interface Call<Request, Reply = null> {
  /** A function in a group is named `group-function`. */
  name: string;
  types?: [Request, Reply];
}

/** Sent with an error for which the app has its own message. */
export interface CallErrorDetails {
  reason: string;
}
