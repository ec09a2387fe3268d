module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    plugins: ['preval'],
    // Leaves out the parts of Paper that are not imported.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
