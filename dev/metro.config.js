/** Extends the app's Metro configuration with the browser preview at /preview. */
const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../metro.config');
const { servePreview } = require('./preview/middleware');

module.exports = mergeConfig(appConfig, {
  resolver: {
    // Metro prefers libraries' .native.js files on every platform unless told otherwise.
    resolveRequest: (context, moduleName, platform) =>
      appConfig.resolver.resolveRequest(
        { ...context, preferNativePlatform: platform !== 'web' },
        moduleName,
        platform,
      ),
  },
  transformer: { assetRegistryPath: `${__dirname}/preview/assetRegistry` },
  server: {
    enhanceMiddleware: metroMiddleware => (request, response, next) => {
      if (request.url.includes('platform=web')) {
        // Turns off compression, which takes longer than sending the bundle over loopback.
        response.setHeader('Cache-Control', 'no-store, no-transform');
      }
      servePreview(request, response, () => metroMiddleware(request, response, next));
    },
  },
});
