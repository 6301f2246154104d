import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync, type ImagePickerAsset } from 'expo-image-picker';
import {
  bytesOfBase64,
  sizeWithin,
  FULL_IMAGE_LIMITS,
  middleSquareOf,
  PHOTO_MAX_BYTES,
  THUMBNAIL_LIMITS,
  type ImageLimits,
} from '@/core/community/photos';
import type { Photo } from '@/core/community/post';

export interface LeftOut {
  error: 'tooLarge' | 'unreadable' | 'tooMany';
  name: string;
}

export interface Picked {
  photos: Photo[];
  leftOut: LeftOut[];
}

const QUALITIES = [0.8, 0.6];

/** Only pixels are encoded again, so the place and the camera that a photo names are dropped. */
async function encodedToFit(image: ImageRef, fit: ImageLimits): Promise<string> {
  const whole = ImageManipulator.manipulate(image);
  const area = fit.isSquare ? middleSquareOf(image) : null;
  const extent = sizeWithin(area ?? image, fit.maxPixels);
  const resized = await (area ? whole.crop(area) : whole).resize(extent).renderAsync();
  for (const compress of QUALITIES) {
    const { base64 = '' } = await resized.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    if (bytesOfBase64(base64) <= fit.maxBytes) return base64;
  }
  return encodedToFit(resized, { ...fit, maxPixels: (extent.width * extent.height) / 2 });
}

async function photoOf({ uri }: ImagePickerAsset): Promise<Photo> {
  const image = await ImageManipulator.manipulate(uri).renderAsync();
  const photo = {
    full: await encodedToFit(image, FULL_IMAGE_LIMITS),
    thumbnail: await encodedToFit(image, THUMBNAIL_LIMITS),
  };
  image.release();
  return photo;
}

/** The system asks only the first time. */
export async function mayReadPhotos(): Promise<boolean> {
  return (await requestMediaLibraryPermissionsAsync()).granted;
}

/** One that cannot be taken does not stop the others. */
export async function pickPhotos(most: number): Promise<Picked> {
  const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: most > 1, selectionLimit: most });
  const picked: Picked = { photos: [], leftOut: [] };
  for (const [place, asset] of (assets ?? []).entries()) {
    const leaveOut = (error: LeftOut['error']): unknown =>
      picked.leftOut.push({ error, name: asset.fileName ?? `#${place + 1}` });
    // A browser's picker has no limit.
    if (picked.photos.length === most) leaveOut('tooMany');
    else if ((asset.fileSize ?? 0) > PHOTO_MAX_BYTES) leaveOut('tooLarge');
    else
      await photoOf(asset).then(
        (photo) => picked.photos.push(photo),
        () => leaveOut('unreadable'),
      );
  }
  return picked;
}
