/** A hidden tab, or an app that the system has woken, draws no frame at all. */
const MAX_WAIT_MS = 500;

let drawing = Promise.resolve();

/** Call as the first screen is laid out. Starting Firebase before it is drawn would hold it up by a tenth. */
export function holdUntilDrawn(): Promise<void> {
  drawing = new Promise((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve));
    setTimeout(resolve, MAX_WAIT_MS);
  });
  return drawing;
}

export function firstFrame(): Promise<void> {
  return drawing;
}
