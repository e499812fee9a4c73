import type {AxiosInstance} from 'axios';
import {parseMediaUrl, PHOTO_CONTENT_TYPE, toMediaUrl} from '@/domain/media/media';
import type {MediaStore} from '@/shared/services/accountServices';

/** Moves a file in app storage to or from a presigned URL. A non-2xx status rejects. */
export interface FileTransfer {
  getByteCount(path: string): Promise<number>;
  upload(path: string, url: string, contentType: string): Promise<void>;
  /** A failed download leaves no file at `path`. */
  download(url: string, path: string): Promise<void>;
}

export function createPresignedMediaStore(api: AxiosInstance, transfer: FileTransfer): MediaStore {
  return {
    async put(mediaUri) {
      const {data} = await api.post<{uploadUrl: string}>('/media/uploads', {
        mediaUri,
        contentType: PHOTO_CONTENT_TYPE,
        byteCount: await transfer.getByteCount(mediaUri),
      });
      await transfer.upload(mediaUri, data.uploadUrl, PHOTO_CONTENT_TYPE);
      return {url: toMediaUrl(mediaUri)};
    },
    async get(url) {
      const mediaUri = parseMediaUrl(url);
      const {data} = await api.post<{downloadUrl: string}>('/media/downloads', {mediaUri});
      await transfer.download(data.downloadUrl, mediaUri);
      return mediaUri;
    },
    async remove(url) {
      await api.post('/media/removals', {mediaUri: parseMediaUrl(url)});
    },
  };
}
