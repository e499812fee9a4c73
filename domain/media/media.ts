import {number, object, string} from 'yup';

export const PHOTO_CONTENT_TYPE = 'image/jpeg';

const MEDIA_URL_PREFIX = 'media:';
const MEDIA_URI_PATTERN = /^trips\/[\w-]{1,100}\/[\w-]{1,100}\.jpg$/;

/** Returns whether `mediaUri` has the form `trips/<tripId>/<name>.jpg`. */
export function isMediaUri(mediaUri: string): boolean {
  return MEDIA_URI_PATTERN.test(mediaUri);
}

export function getMediaTripId(mediaUri: string): string {
  return mediaUri.split('/')[1];
}

/** The URL names no user and no host: it resolves only within the caller's own account. */
export function toMediaUrl(mediaUri: string): string {
  return MEDIA_URL_PREFIX + mediaUri;
}

export function parseMediaUrl(url: string): string {
  const mediaUri = url.slice(MEDIA_URL_PREFIX.length);
  if (!url.startsWith(MEDIA_URL_PREFIX) || !isMediaUri(mediaUri)) {
    throw new RangeError(`url must be media:trips/<tripId>/<name>.jpg, received ${url}`);
  }
  return mediaUri;
}

export const mediaRequestSchema = object({
  mediaUri: string().matches(MEDIA_URI_PATTERN).required(),
});

export const uploadRequestSchema = mediaRequestSchema.shape({
  contentType: string().required(),
  byteCount: number().integer().positive().required(),
});
