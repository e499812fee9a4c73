import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

const WORKLET_HOOK_PATTERN = /useAnimated(Style|Props|Reaction)|useDerivedValue/;

/** Runs the worklets Babel plugin, from which Reanimated's hooks learn their dependencies. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: {include: /\.[jt]sx?$/, exclude: /react-native-(reanimated|worklets|css-interop)\//},
        code: WORKLET_HOOK_PATTERN,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          parserOpts: {plugins: ['jsx', 'typescript']},
          plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
        });
        return result?.code;
      },
    },
  };
}
