import {execFileSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {parse as parseXcodeProject} from '@bacons/xcode/json';
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import plist from 'plist';
import packageJson from '../../package.json';

const readText = path => readFileSync(path, 'utf8');
const listFiles = (directory, pattern) =>
  readdirSync(directory, {recursive: true})
    .map(String)
    .filter(path => pattern.test(path));

describe('the Xcode project', () => {
  const {objects} = parseXcodeProject(readText('ios/Wayvolt.xcodeproj/project.pbxproj'));

  function listBuiltPaths(targetName, phaseType) {
    const target = Object.values(objects).find(
      ({isa, name}) => isa === 'PBXNativeTarget' && name === targetName,
    );
    const phase = target.buildPhases.map(id => objects[id]).find(({isa}) => isa === phaseType);
    return phase.files.map(id => objects[objects[id].fileRef].path).sort();
  }

  test('compiles every source file of the app', () => {
    const sourcePaths = listFiles('ios/Wayvolt', /\.(swift|mm)$/).map(path => `Wayvolt/${path}`);

    expect(listBuiltPaths('Wayvolt', 'PBXSourcesBuildPhase')).toEqual(sourcePaths.sort());
  });

  test('compiles the widget with the attributes that it shares with the app', () => {
    expect(listBuiltPaths('WayvoltWidgets', 'PBXSourcesBuildPhase')).toEqual([
      'Wayvolt/Modules/RecordingAttributes.swift',
      'WayvoltWidgets/RecordingLiveActivity.swift',
    ]);
  });

  test('embeds the widget in the app', () => {
    expect(listBuiltPaths('Wayvolt', 'PBXCopyFilesBuildPhase')).toEqual(['WayvoltWidgets.appex']);
  });

  test('copies only resources that exist', () => {
    const resourcePaths = listBuiltPaths('Wayvolt', 'PBXResourcesBuildPhase');

    expect(resourcePaths.filter(path => !existsSync(`ios/${path}`))).toEqual([]);
  });

  test('refers only to objects that it defines', () => {
    const referencedIds = JSON.stringify(objects).match(/\b[0-9A-F]{24}\b/g);

    expect(referencedIds.filter(id => !objects[id])).toEqual([]);
  });
});

test.each([
  [
    'Wayvolt/Info.plist',
    {
      UIBackgroundModes: ['location'],
      NSSupportsLiveActivities: true,
      LSApplicationQueriesSchemes: ['dgis', 'yandexmaps', 'comgooglemaps'],
    },
  ],
  [
    'Wayvolt/Wayvolt.entitlements',
    {'com.apple.developer.healthkit': true, 'aps-environment': 'development'},
  ],
  ['Wayvolt/PrivacyInfo.xcprivacy', {NSPrivacyTracking: false}],
  [
    'WayvoltWidgets/Info.plist',
    {NSExtension: {NSExtensionPointIdentifier: 'com.apple.widgetkit-extension'}},
  ],
])('ios/%s declares its capabilities', (path, expected) => {
  expect(plist.parse(readText(`ios/${path}`))).toMatchObject(expected);
});

test('Info.plist names the scene delegate', () => {
  const {UIApplicationSceneManifest} = plist.parse(readText('ios/Wayvolt/Info.plist'));

  expect(UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [
      {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
    ],
  });
});

test('every Android resource is well-formed XML', () => {
  const paths = listFiles('android/app/src', /\.xml$/).map(path => `android/app/src/${path}`);

  expect(paths.filter(path => XMLValidator.validate(readText(path)) !== true)).toEqual([]);
});

test('the Android manifest declares the location service with its permissions', () => {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  const {manifest} = parser.parse(readText('android/app/src/main/AndroidManifest.xml'));

  expect(manifest.application.service).toContainEqual({
    name: '.recording.RecordingService',
    exported: 'false',
    foregroundServiceType: 'location',
  });
  expect(manifest['uses-permission']).toContainEqual({
    name: 'android.permission.FOREGROUND_SERVICE_LOCATION',
  });
});

test('autolinking finds every dependency that has native code', () => {
  const {dependencies} = JSON.parse(
    execFileSync('node_modules/.bin/react-native', ['config'], {encoding: 'utf8'}),
  );
  const nativeNames = Object.keys(packageJson.dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec')),
  );

  expect(nativeNames.filter(name => !dependencies[name]?.platforms.ios)).toEqual([]);
});
