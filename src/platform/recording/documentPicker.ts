import {readFile, unlink} from '@dr.pogodin/react-native-fs';
import {errorCodes, isErrorWithCode, keepLocalCopy, pick} from '@react-native-documents/picker';
import type {DocumentPicker} from '@/shared/services/recordingServices';

/** A provider's URI may be remote or short-lived, so the text is read from a temporary copy. */
async function readDocument(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked-document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying uri ${uri} failed: ${copy.copyError}`);
  }
  const path = decodeURI(copy.localUri);
  try {
    return await readFile(path, 'utf8');
  } finally {
    await unlink(path);
  }
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // Providers give GPX files no consistent type, so the picker offers every file.
      const [{uri, name, size}] = await pick();
      return {name: name ?? 'This file', byteCount: size, readText: () => readDocument(uri)};
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
