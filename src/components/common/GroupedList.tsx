import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, space } from '@/constants/theme';
import { defineStyles } from '@/hooks/usePalette';

import { AppText } from './AppText';

interface GroupedListProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
  /** Pads and spaces free-form content instead of separating rows with lines. */
  isPadded?: boolean;
}

/** A titled card of rows. */
export function GroupedList({ title, footnote, isPadded, children }: GroupedListProps) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? <GroupTitle>{title}</GroupTitle> : null}
      <View style={[styles.cell, styles.first, styles.last, isPadded && styles.padded]}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && !isPadded && <View style={styles.separator} />}
            {child}
          </Fragment>
        ))}
      </View>
      {footnote ? (
        <AppText variant="caption" color="textSecondary" style={styles.inset}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

export function GroupTitle({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <AppText role="heading" variant="detailStrong" color="textSecondary" style={styles.inset}>
      {children}
    </AppText>
  );
}

/** One row's share of the card, for virtualized lists. */
export function GroupedCell({
  index,
  count,
  children,
}: PropsWithChildren<{ index: number; count: number }>) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {index > 0 && <View style={styles.separator} />}
      {children}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  group: { gap: space.sm },
  inset: { paddingHorizontal: space.md },
  cell: { backgroundColor: colors.surface, overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  padded: { padding: space.md, gap: space.md },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginStart: space.md,
    backgroundColor: colors.separator,
  },
}));
