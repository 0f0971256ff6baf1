import { formatInteger, measureTextLength } from '@thenabouts/domain';
import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { radii, sizes, space, textVariants } from '@/constants/theme';
import { defineStyles, usePalette } from '@/hooks/usePalette';
import { useVoiceOverAlert } from '@/hooks/useVoiceOverAlert';

import { AppText } from './AppText';

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  hint?: string;
  errorMessage?: string | null;
  /** Shows a counter. Longer text is kept, so that a paste is never cut short. */
  lengthLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  value,
  hint,
  errorMessage,
  lengthLimit,
  multiline,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, colorScheme } = usePalette();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const length = measureTextLength(value);
  const note = errorMessage ?? hint;
  useVoiceOverAlert(errorMessage);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="detailStrong" style={styles.label}>
          {label}
        </AppText>
        {lengthLimit !== undefined && (
          <AppText variant="caption" color={length > lengthLimit ? 'danger' : 'textSecondary'}>
            {`${formatInteger(length)}/${formatInteger(lengthLimit)}`}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        multiline={multiline}
        // iOS scrolls the form to the caret only if the field itself does not scroll.
        scrollEnabled={false}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        keyboardAppearance={colorScheme}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          multiline && styles.multiline,
          isFocused && styles.focused,
          !!errorMessage && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {note ? (
        <AppText
          variant="detail"
          color={errorMessage ? 'danger' : 'textSecondary'}
          aria-live="polite"
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  field: { gap: space.xs + 2 },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  label: { flex: 1 },
  input: {
    minHeight: sizes.button,
    padding: space.sm + space.xs,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.control,
    color: colors.text,
    fontSize: textVariants.body.fontSize,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
}));
