module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod has `export * as`, which the preset does not handle.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
