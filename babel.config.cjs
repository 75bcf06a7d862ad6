module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Metro cannot bundle zod without it.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
