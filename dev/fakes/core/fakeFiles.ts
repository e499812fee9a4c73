import {fromByteArray, toByteArray} from 'base64-js';
import type {Files} from '@/shared/services/coreServices';
import {readEntries, type KeyValueStorage} from '@/shared/storage/keyValueStorage';

const MIME_TYPES: Record<string, string> = {jpg: 'image/jpeg', png: 'image/png', mp4: 'video/mp4'};

export interface FakeFiles extends Files {
  listPaths(): string[];
}

/** Keeps each file as a data URI in `storage`. `read` and `copy` accept any base64 data URI. */
export async function createFakeFiles(storage: KeyValueStorage): Promise<FakeFiles> {
  const urisByPath = new Map(await readEntries(storage, ''));

  async function store(path: string, base64: string): Promise<void> {
    const mimeType = MIME_TYPES[path.split('.').at(-1) ?? ''] ?? 'application/octet-stream';
    const uri = `data:${mimeType};base64,${base64}`;
    await storage.setItem(path, uri);
    urisByPath.set(path, uri);
  }

  function readBase64(uri: string): string {
    if (!uri.startsWith('data:') || uri === 'data:,') {
      throw new Error(`No file at uri ${uri}`);
    }
    return uri.slice(uri.indexOf(',') + 1);
  }

  return {
    listPaths: () => [...urisByPath.keys()],
    getUri: path => urisByPath.get(path) ?? 'data:,',
    exists: async path => urisByPath.has(path),
    write: (path, contents, encoding) =>
      store(
        path,
        encoding === 'base64' ? contents : fromByteArray(new TextEncoder().encode(contents)),
      ),
    copy: async (sourceUri, path) => store(path, readBase64(sourceUri)),
    read: async (uri, encoding) =>
      encoding === 'base64'
        ? readBase64(uri)
        : new TextDecoder().decode(toByteArray(readBase64(uri))),
    async remove(path) {
      const paths = [...urisByPath.keys()].filter(
        other => other === path || other.startsWith(`${path}/`),
      );
      await storage.removeMany(paths);
      paths.forEach(removedPath => urisByPath.delete(removedPath));
    },
  };
}
