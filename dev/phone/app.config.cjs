const { name, slug, version, scheme, orientation, userInterfaceStyle } =
  require('../../app.json').expo;

// The native build is made at the repository root, so its plugins and images are not needed here.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android'],
};
