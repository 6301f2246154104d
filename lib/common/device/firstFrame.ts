/** A hidden tab, or an app that the system has woken, draws no frame at all. */
const MAX_WAIT_MS = 500;

let drawing = Promise.resolve();

/** Resolves once the next frame has been drawn. */
export function nextFrame(): Promise<void> {
  return new Promise((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve));
    setTimeout(resolve, MAX_WAIT_MS);
  });
}

export function afterNextFrame(work: () => unknown): void {
  void nextFrame().then(work);
}

/** Call as the first screen is laid out. Starting Firebase before it is drawn would hold it up by a tenth. */
export function holdUntilDrawn(): Promise<void> {
  return (drawing = nextFrame());
}

export function firstFrame(): Promise<void> {
  return drawing;
}
