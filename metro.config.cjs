const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

const defaults = getDefaultConfig(__dirname);

// Anchored at the project's root, since packages have folders named "out" too.
const everythingIn = (folder) => new RegExp(`^${path.join(__dirname, folder, path.sep).replace(/\W/g, '\\$&')}`);

module.exports = mergeConfig(defaults, {
  resolver: {
    blockList: [defaults.resolver.blockList, ['out', 'test-results', 'bench/node_modules'].map(everythingIn)].flat(),
  },
});
