import type { LiveSession } from '@/core/learning/session';
import { storedOnDevice } from '../common/storedOnDevice';

export type FollowedSession = Pick<LiveSession<number>, 'id' | 'title' | 'startAt'>;

export interface PlaybackPosition {
  /** The path of the session or lesson. A paid video's address is never stored. */
  path: string;
  atSeconds: number;
  lengthSeconds: number;
}

interface Viewing {
  followed: FollowedSession[];
  /** Latest first. */
  places: PlaybackPosition[];
}

const MAX_POSITIONS = 100;

/** This near the end counts as watched, and the video starts over. */
const END_MARGIN_SECONDS = 5;

/** Belongs to the device and not the account, as reminders do, so it works for a guest too. */
export const useViewing = storedOnDevice<Viewing>('viewing', { followed: [], places: [] });

export function playbackPositionOf({ places }: Viewing, path: string | undefined): PlaybackPosition | undefined {
  return places.find((position) => position.path === path);
}

export function savePlaybackPosition(position: PlaybackPosition): void {
  const viewing = useViewing.getState();
  const atSeconds =
    position.atSeconds < position.lengthSeconds - END_MARGIN_SECONDS ? Math.floor(position.atSeconds) : 0;
  if (atSeconds === (playbackPositionOf(viewing, position.path)?.atSeconds ?? 0)) return;
  const others = viewing.places.filter(({ path }) => path !== position.path).slice(0, MAX_POSITIONS - 1);
  useViewing.setState({ places: atSeconds > 0 ? [{ ...position, atSeconds }, ...others] : others });
}
