import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, space, type ColorName } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps extends PropsWithChildren {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Defaults to a chevron on a row that can be pressed; null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

/** A row of a grouped list. Children appear under the subtitle. Only a pressable row truncates. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />,
  testID,
  children,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={onPress && 3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="textSecondary" numberOfLines={onPress && 3}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} testID={testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xs,
  },
  text: { flex: 1, gap: 2 },
});
