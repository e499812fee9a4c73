import {read, stat, unlink} from '@dr.pogodin/react-native-fs';
import {errorCodes, isErrorWithCode, keepLocalCopy, pick} from '@react-native-documents/picker';
import {toByteArray} from 'base64-js';
import type {DocumentPicker} from '@/shared/services/recordingServices';

const SLICE_BYTE_COUNT = 512 * 1024;

/** Reads in slices, because decoding the base64 of a large file at once would block the UI. */
async function readFileBytes(path: string): Promise<Uint8Array> {
  const bytes = new Uint8Array((await stat(path)).size);
  for (let start = 0; start < bytes.length; start += SLICE_BYTE_COUNT) {
    const byteCount = Math.min(SLICE_BYTE_COUNT, bytes.length - start);
    bytes.set(toByteArray(await read(path, byteCount, start, 'base64')), start);
  }
  return bytes;
}

/** A provider's URI may be remote or short-lived, so the file is read from a temporary copy. */
async function readDocument(uri: string): Promise<Uint8Array> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked-document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying uri ${uri} failed: ${copy.copyError}`);
  }
  const path = decodeURI(copy.localUri);
  try {
    return await readFileBytes(path);
  } finally {
    await unlink(path);
  }
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // Providers give GPX files no consistent type, so the picker offers every file.
      const [{uri, name, size}] = await pick();
      return {name: name ?? 'This file', byteCount: size, readBytes: () => readDocument(uri)};
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
