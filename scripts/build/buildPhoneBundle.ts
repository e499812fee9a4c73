import {execFileSync} from 'node:child_process';
import {mkdir, readFile} from 'node:fs/promises';

const HERMES_COMPILERS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Bundles the release entry and compiles it to Hermes bytecode. Returns the bundled paths. */
export async function buildPhoneBundle(platform: 'ios' | 'android'): Promise<string[]> {
  const directory = `build/${platform}`;
  const bundlePath = `${directory}/index.js`;
  await mkdir(directory, {recursive: true});
  execFileSync(
    'react-native',
    [
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${directory}/assets`,
    ],
    {stdio: 'inherit'},
  );
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`;
  execFileSync(
    compilerPath,
    ['-emit-binary', '-O', '-w', `-out=${directory}/index.hbc`, bundlePath],
    {stdio: 'inherit'},
  );
  return JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')).sources;
}
