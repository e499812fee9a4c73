module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {alias: {'^@/domain/(.+)': './domain/\\1', '^@/(.+)': './src/\\1'}}],
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
    'react-native-worklets/plugin',
  ],
  // Jest has no compiled stylesheet. React Native's own components need React's JSX runtime.
  overrides: api.env('test')
    ? []
    : [{exclude: /[\\/]node_modules[\\/]react-native[\\/]/, presets: ['nativewind/babel']}],
});
