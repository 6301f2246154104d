/** An address that staff could have typed. Local builds play the launcher's own file for it. */
export const SAMPLE_VIDEO_URL = 'https://video.ringwood.test/rings.mp4';

/** Some builds of Chromium lack H.264, and iOS lacks VP9. */
export function localVideoUrl(url: string, mediaOrigin: string, isBrowser: boolean): string {
  const local = url.replace('https://video.ringwood.test', mediaOrigin);
  return isBrowser && local !== url ? local.replace(/mp4$/, 'webm') : local;
}
