import {mkdir, writeFile} from 'node:fs/promises';
import {build} from 'esbuild';
import packageJson from '../../package.json';

export const FUNCTIONS_DIRECTORY = 'build/functions';

/** Bundles `entryPath` into the directory that firebase.json names. Returns the bundled paths. */
export async function buildFunctions(entryPath: string): Promise<string[]> {
  const dependencies = {
    'firebase-admin': packageJson.dependencies['firebase-admin'],
    'firebase-functions': packageJson.dependencies['firebase-functions'],
  };
  await mkdir(FUNCTIONS_DIRECTORY, {recursive: true});
  await writeFile(
    `${FUNCTIONS_DIRECTORY}/package.json`,
    JSON.stringify({
      name: 'wayvolt-functions',
      private: true,
      main: 'index.js',
      engines: {node: '22'},
      dependencies,
    }),
  );
  const {metafile} = await build({
    entryPoints: [entryPath],
    outfile: `${FUNCTIONS_DIRECTORY}/index.js`,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    metafile: true,
  });
  return Object.keys(metafile.inputs);
}
