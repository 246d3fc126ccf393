const path = require('node:path');

const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

/** Creates the Metro configuration of the entry point in `projectRoot`. */
function createMetroConfig(projectRoot) {
  // Expo's defaults, plus the debug id by which Sentry finds a bundle's source map. Session replay is unused.
  const config = getSentryExpoConfig(projectRoot, { includeWebReplay: false });

  // An export inlines these settings into cached modules, so other values need other cache entries.
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  config.cacheVersion = JSON.stringify(settings.sort());

  // NativeWind copies this into the cache key. A module name, unlike a path, is the same in every checkout.
  config.transformerPath = path.relative(path.join(__dirname, 'node_modules'), config.transformerPath);

  return withNativeWind(config, { input: 'src/theme/global.css', inlineRem: 16 });
}

module.exports = { createMetroConfig };
