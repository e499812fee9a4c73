import {resolve} from 'node:path';
import {mergeConfig, type UserConfig} from 'vite';
import {createViteConfig} from '../scripts/build/viteConfig';

export default mergeConfig(createViteConfig(), {
  // The function can live under a path prefix, so files refer to each other by relative URL.
  base: './',
  publicDir: resolve('web/public'),
  cacheDir: resolve('node_modules/.cache/vite-viewer'),
  build: {
    emptyOutDir: true,
    // The Content-Security-Policy allows no data: font.
    assetsInlineLimit: 0,
    cssCodeSplit: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      // The function's HTML names these two files, so they have no hash.
      output: {
        entryFileNames: 'viewer.js',
        assetFileNames: ({names}) =>
          names[0].endsWith('.css') ? 'viewer.css' : 'assets/[name]-[hash][extname]',
      },
    },
  },
} satisfies UserConfig);
