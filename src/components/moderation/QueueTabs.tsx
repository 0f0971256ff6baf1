import { formatInteger } from '@thenabouts/domain';
import { View } from 'react-native';

import { AppText, Touchable } from '@/components/common';
import { radii, sizes, space } from '@/constants/theme';
import { defineStyles } from '@/hooks/usePalette';

interface QueueTabsProps<Name extends string> {
  tabs: { name: Name; count: number | undefined }[];
  selectedName: Name;
  onSelect: (name: Name) => void;
}

/** A segmented control whose segments carry a count. */
export function QueueTabs<Name extends string>({
  tabs,
  selectedName,
  onSelect,
}: QueueTabsProps<Name>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.control}>
      {tabs.map(({ name, count }) => {
        const isSelected = name === selectedName;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={count ? `${name}, ${count}` : name}
            onPress={() => onSelect(name)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="detailStrong" color={isSelected ? 'text' : 'textSecondary'}>
              {name}
            </AppText>
            {count ? (
              <View style={styles.count}>
                <AppText variant="captionStrong" color="onAccent">
                  {formatInteger(count)}
                </AppText>
              </View>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(({ colors, colorScheme }) => ({
  control: {
    flexDirection: 'row',
    marginHorizontal: space.md,
    marginBottom: space.sm,
    padding: 2,
    borderRadius: radii.sheet,
    backgroundColor: colors.control,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
    padding: space.xs,
    borderRadius: radii.sheet,
  },
  selected: { backgroundColor: colorScheme === 'dark' ? colors.control : colors.surface },
  count: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: space.xs + 2,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
