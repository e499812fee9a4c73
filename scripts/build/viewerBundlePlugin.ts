import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import {gzipSync} from 'node:zlib';
import type {Plugin, Rolldown} from 'vite';

export const VIEWER_MODULE_LIST_PATH = 'build/viewer-modules.json';

const MAX_FIRST_LOAD_BYTE_COUNT = 350_000;
const APP_ONLY_PACKAGE_PATTERN =
  /node_modules\/(@?firebase|@react-navigation|react-native-reanimated|react-native-gesture-handler|zustand)\//;

/** Returns the entry chunk and every chunk that it imports statically. */
function listFirstLoadChunks(chunks: Rolldown.OutputChunk[]): Rolldown.OutputChunk[] {
  const loadedChunks = new Set(chunks.filter(chunk => chunk.isEntry));
  for (const {imports} of loadedChunks) {
    chunks
      .filter(({fileName}) => imports.includes(fileName))
      .forEach(chunk => loadedChunks.add(chunk));
  }
  return [...loadedChunks];
}

function assertFirstLoadIsSmall(chunks: Rolldown.OutputChunk[]): void {
  const appOnlyPath = chunks
    .flatMap(chunk => chunk.moduleIds)
    .find(path => APP_ONLY_PACKAGE_PATTERN.test(path));
  if (appOnlyPath) {
    throw new Error(`The link page must not load ${appOnlyPath}`);
  }
  const byteCount = chunks.reduce((sum, chunk) => sum + gzipSync(chunk.code).length, 0);
  if (byteCount > MAX_FIRST_LOAD_BYTE_COUNT) {
    throw new RangeError(
      `The link page may load ${MAX_FIRST_LOAD_BYTE_COUNT} bytes of gzipped JavaScript, received ${byteCount}`,
    );
  }
  console.log(`Built the web viewer; a link loads ${byteCount} bytes of gzipped JavaScript`);
}

/** Fails the build when the link page outgrows its budget, and lists the bundled modules. */
export function createViewerBundlePlugin(): Plugin {
  return {
    name: 'viewer-bundle',
    writeBundle(_options, bundle) {
      const chunks = Object.values(bundle).filter(file => file.type === 'chunk');
      assertFirstLoadIsSmall(listFirstLoadChunks(chunks));
      mkdirSync(dirname(VIEWER_MODULE_LIST_PATH), {recursive: true});
      writeFileSync(
        VIEWER_MODULE_LIST_PATH,
        JSON.stringify(chunks.flatMap(chunk => chunk.moduleIds)),
      );
    },
  };
}
