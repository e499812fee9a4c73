import {execFile} from 'node:child_process';
import {readFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {promisify} from 'node:util';
import {FUNCTIONS_DIRECTORY} from './buildFunctions';
import {VIEWER_MODULE_LIST_PATH} from './viewerBundlePlugin';

/** Bundles the web viewer whose entry is in `rootDirectory`. Returns the bundled paths. */
export async function buildViewer(rootDirectory: string): Promise<string[]> {
  const outputDirectory = resolve(FUNCTIONS_DIRECTORY, 'viewer');
  // Vite needs its own process: it sets NODE_ENV, and tsx breaks the helpers that it inlines.
  const {stdout} = await promisify(execFile)(
    'vite',
    ['build', rootDirectory, '--outDir', outputDirectory, '--logLevel', 'error'],
    {env: {...process.env, NODE_ENV: 'production'}},
  );
  process.stdout.write(stdout);
  return JSON.parse(await readFile(VIEWER_MODULE_LIST_PATH, 'utf8'));
}
