const {readdirSync} = require('node:fs');
const eslint = require('@eslint/js');
const {createTypeScriptImportResolver} = require('eslint-import-resolver-typescript');
const {importX} = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const {defineConfig, globalIgnores} = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const testFiles = ['**/*.test.{ts,tsx}', 'tests/**', 'benchmarks/**'];
const featureNames = readdirSync(`${__dirname}/src/features`);

const importZones = [
  {target: './domain', from: ['./src', './functions', './web']},
  {target: './src/shared', from: ['./src/entities', './src/features', './src/app']},
  {target: './src/entities', from: ['./src/features', './src/app']},
  {target: './src/features', from: './src/app'},
  ...featureNames.map(name => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [`./${name}`],
  })),
  {
    target: ['./src/app', './src/features', './src/entities', './src/shared', './web'],
    from: './src/platform',
  },
  {target: './web', from: ['./src/app', './src/features']},
  {target: './functions', from: ['./src', './web']},
  {target: './src', from: ['./functions', './web']},
  {
    target: ['./index.js', './domain', './src', './functions', './web', './scripts'],
    from: ['./dev', './tests', './benchmarks'],
  },
];

const phoneOnlyPackages = [
  '@bam.tech/*',
  '@dr.pogodin/*',
  '@invertase/*',
  '@kingstinct/*',
  '@react-native-*/*',
  '@shopify/react-native-skia',
  'react-native-app-auth',
  'react-native-config',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-image-*',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-maps',
  'react-native-notify-kit',
  'react-native-passkey',
  'react-native-permissions',
  'react-native-share',
];

module.exports = defineConfig(
  globalIgnores(['build', 'android', 'ios', 'vendor']),
  eslint.configs.recommended,
  {files: ['**/*.js'], languageOptions: {globals: globals.node}},
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    plugins: {'react-hooks': reactHooks},
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true, argsIgnorePattern: '^_'},
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
    },
  },
  {
    ignores: testFiles,
    plugins: {'import-x': importX},
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver({project: './tsconfig.json'})],
    },
    rules: {'import-x/no-restricted-paths': ['error', {basePath: __dirname, zones: importZones}]},
  },
  {
    files: ['domain/**/*.ts'],
    rules: {'no-restricted-imports': ['error', {patterns: ['react*', 'firebase*', 'node:*']}]},
  },
  {
    files: ['src/**/*.{ts,tsx}', 'web/**/*.{ts,tsx}'],
    ignores: ['src/platform/**', ...testFiles],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>.',
            },
          ],
          patterns: [
            {
              group: phoneOnlyPackages,
              allowTypeImports: true,
              message: 'Import phone-only libraries in src/platform.',
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="style"] > * > ArrowFunctionExpression',
          message: 'NativeWind drops a style callback on the phone. Use an active: class.',
        },
      ],
    },
  },
);
