module.exports = {
  presets: ['babel-preset-expo'],
  // Jest mocks Reanimated, so no worklet runs there, and compiling them is slow.
  env: { test: { presets: [['babel-preset-expo', { worklets: false }]] } },
};
