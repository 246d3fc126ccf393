const { expo } = require('../app.json');

// Only what Expo Go and the browser read: the native settings and their asset paths belong to the root project.
const { name, slug, version, scheme, orientation, userInterfaceStyle, experiments } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: [...expo.platforms, 'web'],
};
