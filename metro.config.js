const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

// Expo's defaults, plus the debug id by which Sentry finds a bundle's source map. Session replay is unused.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

module.exports = withNativeWind(config, { input: 'src/theme/global.css', inlineRem: 16 });
