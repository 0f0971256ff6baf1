import type { MemoryStatus } from '@thenabouts/domain';
import { StyleSheet, View } from 'react-native';

import { radii, space, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export const STATUS_BADGES: Record<MemoryStatus, Required<BadgeProps>> = {
  draft: { label: 'Draft', tone: 'neutral', icon: 'pencil' },
  pending: { label: 'Pending', tone: 'warning', icon: 'time' },
  active: { label: 'Active', tone: 'success', icon: 'checkmark-circle' },
  rejected: { label: 'Rejected', tone: 'danger', icon: 'close-circle' },
};

export function Badge({ label, tone, icon }: BadgeProps) {
  const { colors } = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Fill`] }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function StatusBadge({ status }: { status: MemoryStatus }) {
  return <Badge {...STATUS_BADGES[status]} />;
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
