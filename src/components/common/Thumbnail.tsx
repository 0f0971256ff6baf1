import type { MediaItem } from '@thenabouts/domain';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/theme';
import { defineStyles } from '@/hooks/usePalette';

import { Icon } from './Icon';
import { MEDIA_KIND_ICONS } from './MediaKindIcons';

interface ThumbnailProps {
  media: readonly Pick<MediaItem, 'id' | 'kind' | 'thumbnailUrl'>[];
  size?: number;
}

/** The first image among `media`, or else the icon of the first item's kind. */
export function Thumbnail({ media, size = 60 }: ThumbnailProps) {
  const styles = useStyles();
  const item = media.find(({ thumbnailUrl }) => thumbnailUrl) ?? media[0];
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Icon name={MEDIA_KIND_ICONS[item?.kind ?? 'text']} size={size * 0.4} color="accentText" />
      {item?.thumbnailUrl ? (
        <Image
          source={item.thumbnailUrl}
          recyclingKey={item.id}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  frame: {
    borderRadius: radii.field,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
  },
}));
