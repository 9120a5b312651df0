const isWebIndex = (file = '') => /react-native-web[\\/]dist[\\/]index\.js$/.test(file);

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Metro understands import(); Jest needs it turned into require().
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
  // The router requires all of react-native-web. This way each part runs only once it is used.
  overrides: [
    { test: isWebIndex, plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]] },
  ],
});
