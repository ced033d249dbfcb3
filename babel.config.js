module.exports = api => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Bundles the Help and Legal pages as strings.
    plugins: [['inline-import', { extensions: ['.md'] }]],
  };
};
