import axios from 'axios';
import {fromByteArray, toByteArray} from 'base64-js';
import {createApiClients} from '@/shared/api/apiClient';
import {createPresignedMediaStore} from '@/shared/api/presignedMediaStore';
import type {MediaStore} from '@/shared/services/accountServices';
import type {FakeContext} from '../fakeContext';
import type {AccountOutcomeStore} from './fakeOutcomes';

/** Keeps photos in the dev server's media directory, behind the API's real limits. */
export function createFakeMediaStore(
  context: Pick<FakeContext, 'files' | 'addresses' | 'auth' | 'publicBaseUrl'>,
  outcomes?: AccountOutcomeStore,
): MediaStore {
  const {files, addresses} = context;
  const fileServer = axios.create({baseURL: addresses.devServerUrl});
  fileServer.interceptors.request.use(request => {
    const outcome = outcomes?.getState().media;
    if (outcome === 'refusing') {
      throw new Error('The fake media store is set to refuse');
    }
    return outcome === 'unresponsive' ? new Promise<never>(() => {}) : request;
  });

  async function readBytes(path: string): Promise<Uint8Array> {
    return toByteArray(await files.read(files.getUri(path), 'base64'));
  }

  return createPresignedMediaStore(createApiClients(context).api, {
    getByteCount: async path => (await readBytes(path)).length,
    async upload(path, url, contentType) {
      await fileServer.put(url, (await readBytes(path)).buffer, {
        headers: {'Content-Type': contentType},
      });
    },
    async download(url, path) {
      const {data} = await fileServer.get<ArrayBuffer>(url, {responseType: 'arraybuffer'});
      await files.write(path, fromByteArray(new Uint8Array(data)), 'base64');
    },
  });
}
