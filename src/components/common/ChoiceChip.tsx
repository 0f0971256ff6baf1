import { radii, sizes, space } from '@/constants/theme';
import { defineStyles } from '@/hooks/usePalette';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface ChoiceChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected: boolean;
}

/** One of several options, of which one is selected at most. */
export function ChoiceChip({ label, isSelected, style, ...touchableProps }: ChoiceChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      <AppText variant="detailStrong" color={isSelected ? 'accentText' : 'text'} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.panel,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.control,
  },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentFill },
}));
