import {readdirSync, readFileSync} from 'node:fs';
import packageJson from '../../package.json';

export const LICENCES_PATH = 'src/features/settings/model/licences.json';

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
    const {license = 'See text'} = JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
    const texts = readdirSync(directory)
      .filter(fileName => /^licen[cs]e/i.test(fileName))
      .sort()
      .map(fileName => unwrapLines(readFileSync(`${directory}/${fileName}`, 'utf8')));
    return {name, licence: license, text: texts.join('\n\n') || `Licensed under ${license}.`};
  });
}
