import { File, Paths } from 'expo-file-system';
import type { Photo } from '@/core/community/post';

/** Holds a draft's photos, which would crowd the ledger out of the key-value storage. */
export interface PhotoStore {
  put(id: string, photo: Photo): Promise<unknown>;
  get(id: string): Promise<Photo | undefined>;
  remove(id: string): Promise<void>;
}

const fileOf = (id: string): File => new File(Paths.document, `draft-photo-${id}.json`);

export const photoStore: PhotoStore = {
  put: (id, photo) => Promise.resolve(fileOf(id).write(JSON.stringify(photo))),
  get: async (id) => (fileOf(id).exists ? (JSON.parse(await fileOf(id).text()) as Photo) : undefined),
  remove: (id) => Promise.resolve(fileOf(id).exists ? fileOf(id).delete() : undefined),
};
