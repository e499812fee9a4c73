import {relative, resolve, sep} from 'node:path';

const DEV_DIRECTORIES = ['dev', 'tests', 'benchmarks'];

/** Returns the `modulePaths`, absolute or relative to `projectRoot`, that must not be released. */
export function findDevModules(modulePaths: string[], projectRoot: string): string[] {
  return modulePaths.filter(path => {
    const [topDirectory] = relative(projectRoot, resolve(projectRoot, path)).split(sep);
    return DEV_DIRECTORIES.includes(topDirectory);
  });
}
