import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync, type ImagePickerAsset } from 'expo-image-picker';
import { Platform } from 'react-native';
import {
  PHOTO_BACKGROUND,
  bytesOfBase64,
  sizeWithin,
  FULL_IMAGE_LIMITS,
  middleSquareOf,
  MAX_PHOTO_BYTES,
  THUMBNAIL_LIMITS,
  type ImageLimits,
} from '@/core/community/photos';
import type { Photo } from '@/core/community/post';

export interface SkippedPhoto {
  error: 'tooLarge' | 'unreadable' | 'tooMany';
  name: string;
}

export interface PickedPhotos {
  photos: Photo[];
  skipped: SkippedPhoto[];
}

const QUALITIES = [0.8, 0.6];

/** Only the pixels are re-encoded, which drops the photo's location and camera data. */
async function encodeWithinLimits(image: ImageRef, limits: ImageLimits, format: SaveFormat): Promise<string> {
  const whole = ImageManipulator.manipulate(image);
  const area = limits.isSquare ? middleSquareOf(image) : null;
  const extent = sizeWithin(area ?? image, limits.maxPixels);
  const resized = await (area ? whole.crop(area) : whole).resize(extent).renderAsync();
  for (const compress of QUALITIES) {
    const { base64 = '' } = await resized.saveAsync({ format, compress, base64: true });
    if (bytesOfBase64(base64) <= limits.maxBytes) return base64;
  }
  return encodeWithinLimits(resized, { ...limits, maxPixels: (extent.width * extent.height) / 2 }, format);
}

/**
 * A browser and Android turn a transparent picture's background black in a JPEG, where iOS makes it white. So a browser
 * paints it first. Android cannot, and keeps the transparency in a WebP.
 */
async function withVisibleBackground({ uri, mimeType }: ImagePickerAsset): Promise<[ImageRef, SaveFormat]> {
  const image = await ImageManipulator.manipulate(uri).renderAsync();
  if (mimeType === 'image/jpeg' || Platform.OS === 'ios') return [image, SaveFormat.JPEG];
  if (Platform.OS === 'android') return [image, SaveFormat.WEBP];
  const canvas = { width: image.width, height: image.height, backgroundColor: PHOTO_BACKGROUND };
  return [await ImageManipulator.manipulate(image).extent(canvas).renderAsync(), SaveFormat.JPEG];
}

async function photoOf(asset: ImagePickerAsset): Promise<Photo> {
  const [image, format] = await withVisibleBackground(asset);
  const photo = {
    full: await encodeWithinLimits(image, FULL_IMAGE_LIMITS, format),
    thumbnail: await encodeWithinLimits(image, THUMBNAIL_LIMITS, format),
  };
  image.release();
  return photo;
}

/** The system asks only the first time. */
export async function requestPhotoPermission(): Promise<boolean> {
  return (await requestMediaLibraryPermissionsAsync()).granted;
}

/** Opens the system's photo picker. A photo that is too large or unreadable is skipped, and the rest are kept. */
export async function pickPhotos(maxCount: number): Promise<PickedPhotos> {
  const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount });
  const picked: PickedPhotos = { photos: [], skipped: [] };
  for (const [index, asset] of (assets ?? []).entries()) {
    const skip = (error: SkippedPhoto['error']): unknown =>
      picked.skipped.push({ error, name: asset.fileName ?? `#${index + 1}` });
    // A browser's picker has no limit.
    if (picked.photos.length === maxCount) skip('tooMany');
    else if ((asset.fileSize ?? 0) > MAX_PHOTO_BYTES) skip('tooLarge');
    else
      await photoOf(asset).then(
        (photo) => picked.photos.push(photo),
        () => skip('unreadable'),
      );
  }
  return picked;
}
