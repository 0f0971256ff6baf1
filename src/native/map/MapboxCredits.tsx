import mapboxLogo from '@iconify-icons/logos/mapbox';
import { openURL } from 'expo-linking';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { AppText, Touchable } from '@/components/common';
import { radii, sizes, space } from '@/constants/theme';
import { defineStyles, usePalette } from '@/hooks/usePalette';

const LINE_HEIGHT = 16;
const HIT_SLOP = {
  top: (sizes.touchTarget - LINE_HEIGHT) / 2,
  bottom: (sizes.touchTarget - LINE_HEIGHT) / 2,
};
const LOGO_WIDTH = 66;
const LOGO_BODY = mapboxLogo.body.replace(/fill="[^"]*"/g, 'fill="currentColor"');
const LOGO_XML = `<svg viewBox="0 0 ${mapboxLogo.width} ${mapboxLogo.height}">${LOGO_BODY}</svg>`;
const ATTRIBUTION_LINKS = [
  { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
  { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { label: 'Improve this map', url: 'https://apps.mapbox.com/feedback/' },
];

function openLink(url: string) {
  openURL(url).catch((error: unknown) => console.warn(`Cannot open "${url}".`, error));
}

/** The logo and links that Mapbox's terms require on every map. */
export function MapboxCredits() {
  const { colors } = usePalette();
  const styles = useStyles();
  return (
    <View style={styles.attribution}>
      <View accessible role="img" aria-label="Mapbox" style={styles.logo}>
        <SvgXml xml={LOGO_XML} width={LOGO_WIDTH} height={LINE_HEIGHT} color={colors.text} />
      </View>
      <View style={styles.links}>
        {ATTRIBUTION_LINKS.map(({ label, url }) => (
          <Touchable key={url} role="link" hitSlop={HIT_SLOP} onPress={() => openLink(url)}>
            <AppText color="textSecondary" allowFontScaling={false} style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  attribution: { alignItems: 'flex-start', gap: space.xs, pointerEvents: 'box-none' },
  logo: { marginStart: space.xs, pointerEvents: 'none' },
  links: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.panel,
  },
  label: { fontSize: 10, lineHeight: LINE_HEIGHT },
}));
