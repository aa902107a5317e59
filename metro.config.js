const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = ['build', 'screenshots', 'server', 'test-results'];

// @hookform/resolvers requires these and the app imports them, which would bundle two builds.
const DUAL_PACKAGES = ['react-hook-form', 'valibot'];

const defaultConfig = getDefaultConfig(__dirname);

function resolveRequest(context, moduleName, platform) {
  const resolveByDefault = defaultConfig.resolver.resolveRequest ?? context.resolveRequest;
  const isESMImport = context.isESMImport || DUAL_PACKAGES.includes(moduleName);
  return resolveByDefault({ ...context, isESMImport }, moduleName, platform);
}

function createDirectoryPattern(name) {
  const prefix = path.join(__dirname, name, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w]/g, '\\$&')}`);
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines this variable, so transforms cached with another value are stale.
  cacheVersion: `api:${process.env.CHALKLINE_API_URL ?? ''}`,
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern), resolveRequest },
  serializer: {
    // The CLI's default expects an InitializeCore in each out-of-tree platform, and web has none.
    getModulesRunBeforeMainModule: () => [
      require.resolve('react-native/Libraries/Core/InitializeCore'),
    ],
  },
});
