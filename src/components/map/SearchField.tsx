import { TextInput, View } from 'react-native';

import { Icon, Touchable } from '@/components/common';
import { OVERLAY_MAX_FONT_SCALE, radii, sizes, space, textVariants } from '@/constants/theme';
import { defineStyles, usePalette } from '@/hooks/usePalette';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  onFocus: () => void;
}

export function SearchField({ value, onChangeText, onFocus }: SearchFieldProps) {
  const styles = useStyles();
  const { colors, colorScheme } = usePalette();
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label="Search places"
        placeholder="Search places"
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}
        enterKeyHint="search"
        autoCorrect={false}
        value={value}
        onChangeText={onChangeText}
        onFocus={onFocus}
        style={styles.input}
      />
      {value !== '' && (
        <Touchable aria-label="Clear search" onPress={() => onChangeText('')} style={styles.clear}>
          <Icon name="close-circle" color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.md,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: sizes.touchTarget,
    paddingHorizontal: space.sm,
    paddingVertical: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontSize: textVariants.body.fontSize,
  },
  clear: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
