import {resolve} from 'node:path';
import {mergeConfig, type UserConfig} from 'vite';
import {createViteConfig} from '../../scripts/build/viteConfig';
import {readDevAddresses} from '../addresses';
import {createTownsPlugin} from './map/townsPlugin';
import {createWorkletsPlugin} from './workletsPlugin';

const addresses = readDevAddresses(process.env);
const server = {port: Number(new URL(addresses.previewUrl).port), strictPort: true};

export default mergeConfig(createViteConfig(), {
  root: resolve('dev/preview'),
  envDir: resolve('.'),
  envPrefix: 'GOOGLE_MAPS_WEB_',
  cacheDir: resolve('node_modules/.cache/vite'),
  clearScreen: false,
  plugins: [createTownsPlugin(), createWorkletsPlugin()],
  define: {DEV_ADDRESSES: JSON.stringify(addresses)},
  optimizeDeps: {
    rolldownOptions: {resolve: {extensions: ['.web.jsx']}, plugins: [createWorkletsPlugin()]},
  },
  server,
  preview: server,
  worker: {format: 'es'},
  build: {
    outDir: resolve('build/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
} satisfies UserConfig);
