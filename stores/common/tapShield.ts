import { create } from 'zustand';

/** A point in the window. */
export interface TapPoint {
  pageX: number;
  pageY: number;
}

/** Android and iOS count two taps as one gesture when they are up to 300 or 350 ms apart. */
export const DOUBLE_TAP_MS = 400;

/** The point that takes no taps just now, if there is one. */
export const useTapShield = create<{ point: TapPoint | null }>(() => ({ point: null }));

let lastTap: { point: TapPoint; atMs: number } | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

/** A press by keyboard has no point. */
export function recordTap({ pageX, pageY }: Partial<TapPoint> = {}): void {
  lastTap = pageX === undefined || pageY === undefined ? null : { point: { pageX, pageY }, atMs: Date.now() };
}

/**
 * Covers the point that was just tapped, for as long as a double tap takes. A write can end between the two taps,
 * and the second would then press whichever row or screen has moved under the finger.
 */
export function shieldLastTap(): void {
  if (!lastTap || Date.now() - lastTap.atMs > DOUBLE_TAP_MS) return;
  useTapShield.setState({ point: lastTap.point });
  clearTimeout(timer);
  timer = setTimeout(() => useTapShield.setState({ point: null }), DOUBLE_TAP_MS);
}
