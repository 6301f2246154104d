import type { LiveSession } from '@/core/learning/session';
import { storedOnDevice } from '../common/storedOnDevice';

export type FollowedSession = Pick<LiveSession<number>, 'id' | 'title' | 'startAt'>;

export interface VideoPlace {
  /** The path of the session or lesson. A paid video's address is never stored. */
  path: string;
  atSeconds: number;
  lengthSeconds: number;
}

interface Viewing {
  followed: FollowedSession[];
  /** Latest first. */
  places: VideoPlace[];
}

const MAX_PLACES = 100;

/** This near the end counts as watched, and the video starts over. */
const CLOSING_SECONDS = 5;

/** Kept for the device and not the account, as its reminders are, so a guest has it too. */
export const useViewing = storedOnDevice<Viewing>('viewing', { followed: [], places: [] });

export function placeIn({ places }: Viewing, path: string | undefined): VideoPlace | undefined {
  return places.find((place) => place.path === path);
}

export function keepPlace(place: VideoPlace): void {
  const viewing = useViewing.getState();
  const atSeconds = place.atSeconds < place.lengthSeconds - CLOSING_SECONDS ? Math.floor(place.atSeconds) : 0;
  if (atSeconds === (placeIn(viewing, place.path)?.atSeconds ?? 0)) return;
  const others = viewing.places.filter(({ path }) => path !== place.path).slice(0, MAX_PLACES - 1);
  useViewing.setState({ places: atSeconds > 0 ? [{ ...place, atSeconds }, ...others] : others });
}
