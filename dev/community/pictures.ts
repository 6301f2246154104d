import sharp, { type Sharp } from 'sharp';
import { PALETTES, SLICE_COLOURS } from '@/constants/palettes';
import type { Photo } from '@/core/community/post';
import { randomFor } from '../sample/random';

const [WIDTH, HEIGHT, STEPS] = [1200, 900, 80];

/** A chart of an invented curve, such as people attach to a post. */
export function chartPicture(seed: string): Sharp {
  const random = randomFor(seed);
  const [colour, { panel, hairline }] = [random.pick(SLICE_COLOURS), PALETTES.dark.green];
  let level = 0;
  const levels = Array.from({ length: STEPS + 1 }, () => (level += random.normal() + 0.15));
  const [low, high] = [Math.min(...levels), Math.max(...levels)];
  const points = levels
    .map((each, step) => `${(step * WIDTH) / STEPS},${HEIGHT * (0.85 - (0.7 * (each - low)) / (high - low))}`)
    .join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="${panel}"/>
    <path d="M0 225H${WIDTH}M0 450H${WIDTH}M0 675H${WIDTH}" stroke="${hairline}" stroke-width="6"/>
    <polygon points="0,${HEIGHT} ${points} ${WIDTH},${HEIGHT}" fill="${colour}" opacity="0.18"/>
    <polyline points="${points}" fill="none" stroke="${colour}" stroke-width="12" stroke-linejoin="round"/>
  </svg>`;
  return sharp(Buffer.from(svg));
}

export async function samplePhoto(seed: string): Promise<Photo> {
  const base64 = async (picture: Sharp): Promise<string> => (await picture.jpeg().toBuffer()).toString('base64');
  return { full: await base64(chartPicture(seed)), thumbnail: await base64(chartPicture(seed).resize(320, 320)) };
}
