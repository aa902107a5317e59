const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = ['build', 'screenshots', 'server', 'test-results'];

function createDirectoryPattern(name) {
  const prefix = path.join(__dirname, name, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this variable, so transforms cached with another value are stale.
  cacheVersion: `api:${process.env.CHALKLINE_API_URL ?? ''}`,
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern) },
  serializer: {
    // The CLI's default expects an InitializeCore in each out-of-tree platform, and web has none.
    getModulesRunBeforeMainModule: () => [
      require.resolve('react-native/Libraries/Core/InitializeCore'),
    ],
  },
});
