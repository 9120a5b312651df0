const isRouter = (file = '') => /expo-router[\\/]build[\\/]/.test(file);

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Metro understands import(); Jest needs it turned into require().
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
  overrides: api.caller((caller) => caller?.platform === 'web')
    ? [{ test: isRouter, plugins: ['./plugins/leanRequires'] }]
    : [],
});
