import {createHmac} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import express, {Router, type Request} from 'express';
import {MAX_PHOTO_BYTE_COUNT} from '@/domain/limits';
import {PHOTO_CONTENT_TYPE} from '@/domain/media/media';
import type {ObjectStore} from '../../../functions/media/objectStore';

const MEDIA_DIRECTORY = join(tmpdir(), 'wayvolt-media');

function computeSignature(...parts: unknown[]): string {
  return createHmac('sha256', 'dev-media').update(parts.join('\n')).digest('hex');
}

async function writeObject(path: string, bytes: Uint8Array): Promise<void> {
  await mkdir(dirname(path), {recursive: true});
  await writeFile(path, bytes);
}

/**
 * Keeps the files of `projectId` in a temporary directory. Its URLs are relative to the dev
 * server, whose host differs between a browser and a phone.
 */
export function createDirectoryObjectStore(projectId: string): ObjectStore {
  const getPath = (key: string): string => join(MEDIA_DIRECTORY, projectId, key);

  async function signUrl(key: string, ...signedParts: unknown[]): Promise<string> {
    const path = `/media/${projectId}/${key}`;
    return `${path}?signature=${computeSignature(path, ...signedParts)}`;
  }

  return {
    read: async key => (existsSync(getPath(key)) ? readFile(getPath(key)) : null),
    write: (key, bytes) => writeObject(getPath(key), bytes),
    remove: key => rm(getPath(key), {force: true}),
    removeAll: prefix => rm(getPath(prefix), {force: true, recursive: true}),
    createUploadUrl: (key, byteCount) => signUrl(key, 'PUT', PHOTO_CONTENT_TYPE, byteCount),
    createDownloadUrl: key => signUrl(key, 'GET'),
  };
}

function hasValidSignature(request: Request): boolean {
  const contentParts =
    request.method === 'PUT' ? [request.get('Content-Type'), request.get('Content-Length')] : [];
  const path = request.baseUrl + request.path;
  return request.query.signature === computeSignature(path, request.method, ...contentParts);
}

/** Serves the URLs of every `createDirectoryObjectStore`. */
export function createMediaFileRouter(): Router {
  const files = Router()
    .use((request, response, next) =>
      hasValidSignature(request) ? next() : void response.sendStatus(403),
    )
    .use(express.static(MEDIA_DIRECTORY))
    .put(
      '/*key',
      express.raw({type: PHOTO_CONTENT_TYPE, limit: MAX_PHOTO_BYTE_COUNT}),
      async (request, response) => {
        await writeObject(join(MEDIA_DIRECTORY, request.path), request.body);
        response.end();
      },
    );
  return Router().use('/media', files);
}
