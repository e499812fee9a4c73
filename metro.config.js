const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const defaultConfig = getDefaultConfig(__dirname);

const config = mergeConfig(defaultConfig, {
  // lucide-react-native publishes its icons as .mjs files.
  resolver: {sourceExts: [...defaultConfig.resolver.sourceExts, 'mjs']},
});

module.exports = withNativeWind(config, {
  input: './src/shared/theme/global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
