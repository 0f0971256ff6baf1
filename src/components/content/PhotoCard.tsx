import { Image, type ImageRef } from 'expo-image';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { radii } from '@/constants/theme';
import { useZoomGesture, type ZoomState } from '@/hooks/content/useZoomGesture';
import { defineStyles } from '@/hooks/usePalette';
import type { Size } from '@/models/content';
import { computeFittedSize } from '@/services/content/zoomGeometry';

interface PhotoCardProps {
  image: ImageRef;
  label: string;
  viewport: Size;
  /** From 0, the photo, to 1, whatever is behind the panel. */
  transparency: SharedValue<number>;
  zoomState: ZoomState;
}

/** A zoomable print. Its border stays as the photo fades, and frames the same view today. */
export function PhotoCard({ image, label, viewport, transparency, zoomState }: PhotoCardProps) {
  const styles = useStyles();
  const cardSize = computeFittedSize(image.width / image.height, viewport);
  const { gesture, zoomStyle } = useZoomGesture(cardSize, viewport, zoomState);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - transparency.get() }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.viewport}>
        <Animated.View style={[styles.card, cardSize, zoomStyle]}>
          <Animated.View testID="content-photo" style={[styles.photo, fadeStyle]}>
            <Image
              source={image}
              accessible
              accessibilityLabel={label}
              draggable={false}
              loading="eager"
              style={styles.photo}
            />
          </Animated.View>
          <View style={styles.border} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  viewport: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  card: { borderRadius: radii.card, overflow: 'hidden' },
  photo: { flex: 1 },
  border: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.markerOutline,
  },
}));
