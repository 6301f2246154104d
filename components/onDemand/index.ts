export * from './parts';

/** A phone has all the bytecode at hand, and runs a module only when it is first used. */
export function Preload(): null {
  return null;
}
