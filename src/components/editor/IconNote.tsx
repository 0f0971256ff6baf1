import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText, Icon, type IconName } from '@/components/common';
import { space, type ColorName } from '@/constants/theme';

interface IconNoteProps extends ViewProps {
  icon: IconName;
  text: string;
  iconColor?: ColorName;
  textColor?: ColorName;
}

/** A short text with an icon beside its first line. */
export function IconNote({
  icon,
  text,
  textColor = 'textSecondary',
  iconColor = textColor,
  style,
  ...viewProps
}: IconNoteProps) {
  return (
    <View style={[styles.row, style]} {...viewProps}>
      <Icon name={icon} size={18} color={iconColor} />
      <AppText variant="detail" color={textColor} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  text: { flexShrink: 1 },
});
