// The phone configuration, extended to serve the browser preview as well.
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  return context.resolveRequest(
    { ...context, preferNativePlatform: false, mainFields: ['browser', 'module', 'main'] },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

const enhanceMiddleware = metroMiddleware => (request, response, next) => {
  if (request.url.split('?')[0] !== '/preview') {
    return metroMiddleware(request, response, next);
  }
  response.setHeader('Content-Type', 'text/html; charset=utf-8');
  return response.end(readFileSync(path.join(__dirname, 'index.html')));
};

module.exports = mergeConfig(phoneConfig, {
  resolver: { platforms: [...phoneConfig.resolver.platforms, 'web'], resolveRequest },
  server: { enhanceMiddleware },
});
