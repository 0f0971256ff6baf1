import type { ConfigContext } from 'expo/config';

/** The bundler inlines both settings, so a release without them could never be repaired. */
function listSettingErrors(apiUrl = '', mapboxToken = ''): string[] {
  const errors = [];
  if (!apiUrl) {
    errors.push('EXPO_PUBLIC_API_URL is not set.');
  } else if (!/^https:\/\/[^\s?#]+$/.test(apiUrl) || !URL.canParse(apiUrl)) {
    errors.push(`EXPO_PUBLIC_API_URL must be an https:// base URL, but is "${apiUrl}".`);
  }
  if (!mapboxToken) {
    errors.push('EXPO_PUBLIC_MAPBOX_TOKEN is not set.');
  } else if (mapboxToken.startsWith('sk.')) {
    errors.push('EXPO_PUBLIC_MAPBOX_TOKEN is a secret token ("sk."). Use a public token ("pk.").');
  }
  return errors;
}

/** Returns app.json unchanged, after checking the build settings of a release. */
export default function checkConfig({ config }: ConfigContext): ConfigContext['config'] {
  // Expo CLI sets NODE_ENV to "production" whenever it makes a release bundle.
  if (process.env.NODE_ENV !== 'production') return config;
  const errors = listSettingErrors(
    process.env.EXPO_PUBLIC_API_URL,
    process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  );
  if (errors.length > 0) throw new Error(`Invalid release settings:\n${errors.join('\n')}`);
  return config;
}
