export type VideoFormat = 'auto' | 'hls' | 'progressive';

/**
 * The formats to try a video in, in order. A phone's player goes by the address's extension, and takes one without
 * any for a plain file. Streaming services often give HLS such an address.
 */
export function videoFormatsOf(url: string): VideoFormat[] {
  const [path] = url.split(/[?#]/);
  return /\.(m3u8|mpd|mp4|m4v|mov|webm)$/i.test(path) ? ['auto'] : ['hls', 'progressive'];
}
