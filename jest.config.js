const preset = require('@react-native/jest-preset');

// Packages that publish only ES modules, JSX or Flow, which Jest must compile.
const uncompiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gluestack-ui',
  '@gorhom',
  '@shopify',
  '@?firebase',
  '@rapideditor',
  'is-network-error',
  'lucide-react-native',
  'nativewind',
  'p-(limit|retry|timeout)',
  'react-error-boundary',
  'http-link-header',
  'web-push',
  'request-filtering-agent',
  'https-proxy-agent',
  'agent-base',
  'proxy-agent-negotiate',
  'country-to-currency',
  '@exodus',
  'encoding-sniffer',
  'uuid',
  'yocto-queue',
];

const sharedOptions = {
  cacheDirectory: '<rootDir>/node_modules/.cache/jest',
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transformIgnorePatterns: [`node_modules/(?!(${uncompiledPackages.join('|')})/)`],
};

function defineNodeProject(displayName, testMatch) {
  return {
    ...sharedOptions,
    displayName,
    testMatch,
    moduleNameMapper: {'^@/domain/(.*)': '<rootDir>/domain/$1', '^@/(.*)': '<rootDir>/src/$1'},
    transform: {'\\.(m?js|tsx?)$': ['@swc/jest', {jsc: {target: 'es2022'}}]},
  };
}

function definePhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {...preset.haste, defaultPlatform: platform},
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: {'\\.css$': '<rootDir>/tests/support/emptyStylesheet.js'},
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPhoneTests.ts'],
    testMatch: ['<rootDir>/{src,tests/flows}/**/*.test.tsx'],
    transform: {
      '\\.(mjs|jsx)$': 'babel-jest',
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
  };
}

module.exports = {
  testTimeout: 600_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    defineNodeProject('unit', [
      '<rootDir>/{domain,src,functions,web,dev,scripts,tests/native}/**/*.test.ts',
    ]),
    definePhoneProject('ios'),
    definePhoneProject('android'),
    defineNodeProject('rules', ['<rootDir>/tests/rules/**/*.test.ts']),
    defineNodeProject('integration', ['<rootDir>/tests/integration/**/*.test.ts']),
    defineNodeProject('real-data', ['<rootDir>/tests/real-data/**/*.test.ts']),
  ],
};
