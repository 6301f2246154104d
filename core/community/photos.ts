export const MAX_PHOTOS = 9;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

export interface ImageSize {
  width: number;
  height: number;
}

/** What a picture is re-encoded to fit. The rules hold the same sizes. */
export interface ImageLimits {
  maxPixels: number;
  maxBytes: number;
  isSquare: boolean;
}

// By area, so that a long screenshot stays wide enough to read.
export const FULL_IMAGE_LIMITS: ImageLimits = { maxPixels: 1600 * 1200, maxBytes: 300_000, isSquare: false };
export const THUMBNAIL_LIMITS: ImageLimits = { maxPixels: 320 * 320, maxBytes: 12_000, isSquare: true };

export function sizeWithin({ width, height }: ImageSize, maxPixels: number): ImageSize {
  const scale = Math.min(1, Math.sqrt(maxPixels / (width * height)));
  return { width: Math.max(1, Math.floor(width * scale)), height: Math.max(1, Math.floor(height * scale)) };
}

export function middleSquareOf({ width, height }: ImageSize): ImageSize & { originX: number; originY: number } {
  const side = Math.min(width, height);
  return { originX: (width - side) >> 1, originY: (height - side) >> 1, width: side, height: side };
}

export function bytesOfBase64(base64: string): number {
  return (base64.length * 3) / 4;
}

/** What shows through a transparent picture. Charts and documents are drawn for white paper. */
export const PHOTO_BACKGROUND = '#FFFFFF';

/** A JPEG has no transparency. In base64, it starts with "/9j/". */
export function mayBeTransparent(base64: string): boolean {
  return !base64.startsWith('/9j/');
}

export function photoUri(base64: string): string {
  return `data:image/${mayBeTransparent(base64) ? 'webp' : 'jpeg'};base64,${base64}`;
}
