import {isMediaUri, toMediaUrl} from '@/domain/media/media';
import type {Moment} from '@/domain/moments/moment';
import type {ObjectStore} from './objectStore';

/** Users' photos. Every method stays below the prefix of `userId`. */
export interface MediaBucket {
  /** Returns the JPEG, or null when the moment has no uploaded photo. */
  read(userId: string, moment: Pick<Moment, 'mediaUri'>): Promise<Buffer | null>;
  /** Stores the JPEG and returns the moment's `mediaUrl`. */
  write(userId: string, mediaUri: string, bytes: Uint8Array): Promise<string>;
  remove(userId: string, mediaUri: string): Promise<void>;
  removeAll(userId: string): Promise<void>;
  createUploadUrl(userId: string, mediaUri: string, byteCount: number): Promise<string>;
  createDownloadUrl(userId: string, mediaUri: string): Promise<string>;
}

function getUserPrefix(userId: string): string {
  return `users/${encodeURIComponent(userId)}/`;
}

function getKey(userId: string, mediaUri: string): string {
  if (!isMediaUri(mediaUri)) {
    throw new RangeError(`mediaUri must be trips/<tripId>/<name>.jpg, received ${mediaUri}`);
  }
  return getUserPrefix(userId) + mediaUri;
}

export function createMediaBucket(store: ObjectStore): MediaBucket {
  return {
    read: async (userId, {mediaUri}) =>
      mediaUri !== null && isMediaUri(mediaUri) ? store.read(getKey(userId, mediaUri)) : null,
    async write(userId, mediaUri, bytes) {
      await store.write(getKey(userId, mediaUri), bytes);
      return toMediaUrl(mediaUri);
    },
    remove: (userId, mediaUri) => store.remove(getKey(userId, mediaUri)),
    removeAll: userId => store.removeAll(getUserPrefix(userId)),
    createUploadUrl: (userId, mediaUri, byteCount) =>
      store.createUploadUrl(getKey(userId, mediaUri), byteCount),
    createDownloadUrl: (userId, mediaUri) => store.createDownloadUrl(getKey(userId, mediaUri)),
  };
}
