import {readdirSync, readFileSync} from 'node:fs';
import packageJson from '../../package.json';

export const LICENCES_PATH = 'src/features/settings/model/licences.json';

/** Packages that name their licence only in their README. */
const README_LICENCES: Record<string, string> = {'@gluestack-ui/utils': 'MIT'};

interface Licence {
  name: string;
  licence: string;
  text: string;
}

function unwrapLines(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

/** Returns the licence of each direct production dependency. */
export function listLicences(): Licence[] {
  return Object.keys(packageJson.dependencies).map(name => {
    const directory = `node_modules/${name}`;
    const manifest = JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
    const licence: string = manifest.license ?? README_LICENCES[name];
    const texts = readdirSync(directory)
      .filter(fileName => /^licen[cs]e/i.test(fileName))
      .sort()
      .map(fileName => unwrapLines(readFileSync(`${directory}/${fileName}`, 'utf8')));
    return {name, licence, text: texts.join('\n\n') || `Licensed under ${licence}.`};
  });
}
