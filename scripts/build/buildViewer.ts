import {resolve} from 'node:path';
import {gzipSync} from 'node:zlib';
import {build, type Rolldown} from 'vite';
import {FUNCTIONS_DIRECTORY} from './buildFunctions';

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

/** Vite reads and sets NODE_ENV, which the tests that the caller starts next must not inherit. */
async function runInProductionMode<T>(task: () => Promise<T>): Promise<T> {
  const nodeEnvironment = process.env.NODE_ENV;
  process.env.NODE_ENV = 'production';
  try {
    return await task();
  } finally {
    if (nodeEnvironment === undefined) {
      delete process.env.NODE_ENV;
    } else {
      process.env.NODE_ENV = nodeEnvironment;
    }
  }
}

/** Bundles the web viewer whose entry is in `rootDirectory`. Returns the bundled paths. */
export async function buildViewer(rootDirectory: string): Promise<string[]> {
  const {output} = (await runInProductionMode(() =>
    build({
      root: resolve(rootDirectory),
      logLevel: 'error',
      build: {
        outDir: resolve(FUNCTIONS_DIRECTORY, 'viewer'),
        rolldownOptions: {input: resolve(rootDirectory, 'main.tsx')},
      },
    }),
  )) as Rolldown.RolldownOutput;
  const chunks = output.filter(file => file.type === 'chunk');
  assertFirstLoadIsSmall(listFirstLoadChunks(chunks));
  return chunks.flatMap(chunk => chunk.moduleIds);
}
