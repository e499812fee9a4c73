import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type {Files} from '@/shared/services/coreServices';

function getAbsolutePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}

/** Pickers return percent-encoded `file://` URIs; Android's `content://` URIs open as they are. */
function toNativePath(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}

async function removeFile(path: string): Promise<void> {
  if (await exists(getAbsolutePath(path))) {
    await unlink(getAbsolutePath(path));
  }
}

async function prepareDestination(path: string): Promise<string> {
  const destination = getAbsolutePath(path);
  await mkdir(destination.slice(0, destination.lastIndexOf('/')));
  await removeFile(path);
  return destination;
}

export const files: Files = {
  getUri: path => `file://${getAbsolutePath(path).split('/').map(encodeURIComponent).join('/')}`,
  exists: path => exists(getAbsolutePath(path)),
  write: async (path, contents, encoding) =>
    writeFile(await prepareDestination(path), contents, encoding),
  copy: async (sourceUri, path) =>
    copyFile(toNativePath(sourceUri), await prepareDestination(path)),
  read: (uri, encoding) => readFile(toNativePath(uri), encoding),
  remove: removeFile,
};
