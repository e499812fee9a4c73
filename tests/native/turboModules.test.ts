import {execFileSync} from 'node:child_process';
import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {basename} from 'node:path';
import packageJson from '../../package.json';

const {name: libraryName, jsSrcsDir, android, ios} = packageJson.codegenConfig;
const moduleNames = readdirSync(jsSrcsDir).map(fileName => fileName.replace(/^Native|\.ts$/g, ''));
const outputDirectory = mkdtempSync(`${tmpdir()}/codegen-`);

function readSource(directory, fileName) {
  const path = readdirSync(directory, {recursive: true}).find(
    file => basename(String(file)) === fileName,
  );
  return readFileSync(`${directory}/${path}`, 'utf8');
}

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1].replace(/\s+/g, ' ').trim());
}

beforeAll(() => {
  const schemaPath = `${outputDirectory}/schema.json`;
  execFileSync('node', [
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    schemaPath,
    jsSrcsDir,
  ]);
  for (const platform of ['ios', 'android']) {
    execFileSync('node', [
      'node_modules/react-native/scripts/generate-specs-cli.js',
      `--platform=${platform}`,
      `--schemaPath=${schemaPath}`,
      `--outputDir=${outputDirectory}/${platform}`,
      `--libraryName=${libraryName}`,
      `--javaPackageName=${android.javaPackageName}`,
      '--libraryType=modules',
    ]);
  }
});
afterAll(() => rmSync(outputDirectory, {recursive: true}));

describe.each(moduleNames)('%s', moduleName => {
  test('Objective-C++ implements each generated method', () => {
    const header = readSource(`${outputDirectory}/ios`, `${libraryName}.h`);
    const [protocol] = listMatches(
      header,
      new RegExp(`@protocol Native${moduleName}Spec ([^@]+)@end`, 'g'),
    );
    const implementation = readSource('ios/Wayvolt', `${ios.modulesProvider[moduleName]}.mm`);

    expect(listMatches(implementation, /^- (\(void\)(?!setEventEmitter)[^{]+)/gm)).toEqual(
      listMatches(protocol, /- ([^;]+);/g),
    );
  });

  test('Kotlin overrides each generated method', () => {
    const spec = readSource(outputDirectory, `Native${moduleName}Spec.java`);
    const toKotlin = signature =>
      signature.replace(
        /(\w+) (\w+)(?=[,)])/g,
        (_match, type, name) => `${name}: ${type[0].toUpperCase()}${type.slice(1)}`,
      );
    const overrides = listMatches(
      readSource('android/app/src', `${moduleName}Module.kt`),
      /override fun ([^)]+Promise,?\s*\))/g,
    );

    expect(overrides.map(signature => signature.replace('( ', '(').replace(', )', ')'))).toEqual(
      listMatches(spec, /abstract void ([^;]+);/g).map(toKotlin),
    );
  });

  test('the Android package registers it', () => {
    expect(readSource('android/app/src', 'WayvoltPackage.kt')).toContain(
      `Native${moduleName}Spec.NAME to ::${moduleName}Module`,
    );
  });
});
