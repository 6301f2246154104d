// A closed page runs nothing.

export function defineBackgroundCheck(): void {}

export function setBackgroundCheck(): Promise<void> {
  return Promise.resolve();
}
