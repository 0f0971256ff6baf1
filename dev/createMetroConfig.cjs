const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Expo's defaults, watching the whole repository: the app's source is outside `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  return { ...getDefaultConfig(projectRoot), watchFolders: [path.resolve(__dirname, '..')] };
};
