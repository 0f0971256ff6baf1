import { MEDIA_KIND_NOUNS } from '@thenabouts/domain';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { BlurPanel, Icon, MEDIA_KIND_ICONS, Touchable } from '@/components/common';
import { radii, sizes, space } from '@/constants/theme';
import { defineStyles } from '@/hooks/usePalette';
import type { PanelItem } from '@/models/content';

const TAB_SIZE = sizes.touchTarget;

interface PageTabsProps {
  items: readonly PanelItem[];
  activeIndex: number;
  /** The carousel's fractional page index, which the highlight follows. */
  progress: SharedValue<number>;
  onSelect: (index: number) => void;
}

/** The page indicator: one tab for each item, showing its kind. */
export function PageTabs({ items, activeIndex, progress, onSelect }: PageTabsProps) {
  const styles = useStyles();
  const highlightStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * TAB_SIZE }],
  }));

  return (
    <BlurPanel style={styles.bar}>
      <Animated.View style={[styles.highlight, highlightStyle]} />
      <View role="tablist" style={styles.tabs}>
        {items.map(({ id, kind }, index) => (
          <Touchable
            key={id}
            role="tab"
            aria-selected={index === activeIndex}
            aria-label={`Page ${index + 1} of ${items.length}: ${MEDIA_KIND_NOUNS[kind]}`}
            onPress={() => onSelect(index)}
            style={styles.tab}
          >
            <Icon
              name={MEDIA_KIND_ICONS[kind]}
              size={18}
              color={index === activeIndex ? 'accentText' : 'textSecondary'}
            />
          </Touchable>
        ))}
      </View>
    </BlurPanel>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  bar: { alignSelf: 'center' },
  tabs: { flexDirection: 'row' },
  tab: { width: TAB_SIZE, height: TAB_SIZE, alignItems: 'center', justifyContent: 'center' },
  highlight: {
    position: 'absolute',
    top: space.xs,
    left: space.xs,
    width: TAB_SIZE - space.sm,
    height: TAB_SIZE - space.sm,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.accentText,
    backgroundColor: colors.accentFill,
  },
}));
