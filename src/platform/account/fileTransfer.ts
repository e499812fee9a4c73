import {CachesDirectoryPath, downloadFile, exists, stat, unlink} from '@dr.pogodin/react-native-fs';
import axios from 'axios';
import type {FileTransfer} from '@/shared/api/presignedMediaStore';
import {MEDIA_TIMEOUT_MS} from '@/shared/api/timeouts';
import {createId} from '@/shared/lib/createId';
import type {Files} from '@/shared/services/coreServices';

export function createFileTransfer(files: Files): FileTransfer {
  return {
    getByteCount: async path => (await stat(files.getUri(path))).size,
    async upload(path, url, contentType) {
      // React Native sends the file that a `{uri}` body names, so axios must not serialize it.
      await axios.put(
        url,
        {uri: files.getUri(path)},
        {
          headers: {'Content-Type': contentType},
          transformRequest: body => body,
          timeout: MEDIA_TIMEOUT_MS,
        },
      );
    },
    async download(url, path) {
      const temporaryPath = `${CachesDirectoryPath}/${createId()}.jpg`;
      try {
        const {statusCode} = await downloadFile({fromUrl: url, toFile: temporaryPath}).promise;
        if (statusCode !== 200) {
          throw new Error(`The download of ${path} failed with status ${statusCode}`);
        }
        await files.copy(`file://${temporaryPath}`, path);
      } finally {
        if (await exists(temporaryPath)) {
          await unlink(temporaryPath);
        }
      }
    },
  };
}
