import {resolve} from 'node:path';

/** Returns the path of a file under `REAL_DATA_DIRECTORY`. */
export function getRealDataPath(relativePath: string): string {
  const directory = process.env.REAL_DATA_DIRECTORY;
  if (!directory) {
    throw new Error('REAL_DATA_DIRECTORY is not set; see docs/testing.md');
  }
  return resolve(directory, relativePath);
}
