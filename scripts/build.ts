import {buildFunctions} from './build/buildFunctions';
import {buildPhoneBundle} from './build/buildPhoneBundle';
import {buildViewer} from './build/buildViewer';
import {findDevModules} from './build/findDevModules';

const BUILDS: Record<string, () => Promise<string[]>> = {
  ios: () => buildPhoneBundle('ios'),
  android: () => buildPhoneBundle('android'),
  functions: () => buildFunctions('functions/index.ts'),
  viewer: () => buildViewer('web'),
};

/** Runs the builds that the arguments name, or all of them. */
async function main(): Promise<void> {
  const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(BUILDS);
  for (const name of names) {
    const modulePaths = await BUILDS[name]();
    const devModules = findDevModules(modulePaths, process.cwd());
    if (devModules.length > 0) {
      throw new Error(`The ${name} build contains dev code: ${devModules.join(', ')}`);
    }
    console.log(`Built ${name} from ${modulePaths.length} modules, none from dev/`);
  }
}

void main();
