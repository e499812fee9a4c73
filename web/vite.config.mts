import {resolve} from 'node:path';
import {mergeConfig, type UserConfig} from 'vite';
import {createViewerBundlePlugin} from '../scripts/build/viewerBundlePlugin';
import {createViteConfig} from '../scripts/build/viteConfig';

export default mergeConfig(createViteConfig(), {
  // The function can live under a path prefix, so files refer to each other by relative URL.
  base: './',
  plugins: [createViewerBundlePlugin()],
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
      input: resolve('web/main.tsx'),
      // The function's HTML names these two files, so they have no hash.
      output: {
        entryFileNames: 'viewer.js',
        assetFileNames: ({names}) =>
          names[0].endsWith('.css') ? 'viewer.css' : 'assets/[name]-[hash][extname]',
      },
    },
  },
} satisfies UserConfig);
