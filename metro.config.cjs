const { env } = require('node:process');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Babel inlines both settings, and Metro's cache key ignores the environment. Without this, a
// release bundle would keep the values of the previous one.
config.cacheVersion = [
  config.cacheVersion,
  env.EXPO_PUBLIC_API_URL,
  env.EXPO_PUBLIC_MAPBOX_TOKEN,
].join();

module.exports = config;
