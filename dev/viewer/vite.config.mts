import {resolve} from 'node:path';
import {mergeConfig} from 'vite';
import viewerConfig from '../../web/vite.config.mts';
import {createTownsPlugin} from '../preview/map/townsPlugin';

export default mergeConfig(viewerConfig, {
  plugins: [createTownsPlugin()],
  worker: {format: 'es'},
  build: {rolldownOptions: {input: resolve('dev/viewer/main.tsx')}},
});
