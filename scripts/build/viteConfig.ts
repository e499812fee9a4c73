import {resolve} from 'node:path';
import type {UserConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';

// gluestack publishes its browser variants as .web.jsx files.
const EXTENSIONS = [
  '.web.jsx',
  '.web.mjs',
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.jsx',
  '.ts',
  '.tsx',
  '.json',
];

/** Returns the options that every React Native Web bundle of this project needs. */
export function createViteConfig(): UserConfig {
  return {
    plugins: [
      rnw({jsxImportSource: 'nativewind', jsxRuntime: 'automatic'}),
      // Overrides the `window` that the plugin above defines, which a worker does not have.
      {name: 'global', config: () => ({define: {global: 'globalThis'}})},
    ],
    css: {postcss: resolve('.')},
    resolve: {
      extensions: EXTENSIONS,
      alias: [
        {find: /^@\/domain\//, replacement: `${resolve('domain')}/`},
        {find: /^@\//, replacement: `${resolve('src')}/`},
      ],
    },
  };
}
