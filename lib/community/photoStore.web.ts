import { openDB } from 'idb';
import type { Photo } from '@/core/community/post';
import type { PhotoStore } from './photoStore';

const database = openDB<{ photos: { key: string; value: Photo } }>('ringwood-drafts', 1, {
  upgrade: (created) => void created.createObjectStore('photos'),
});

export const photoStore: PhotoStore = {
  put: async (id, photo) => (await database).put('photos', photo, id),
  get: async (id) => (await database).get('photos', id),
  remove: async (id) => (await database).delete('photos', id),
};
