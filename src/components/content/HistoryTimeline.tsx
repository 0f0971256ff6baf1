import type { HistoryEntry } from '@thenabouts/domain';
import { format } from 'date-fns/format';
import { View } from 'react-native';

import { AppText, Icon, STATUS_BADGES } from '@/components/common';
import { radii, space } from '@/constants/theme';
import { defineStyles, usePalette } from '@/hooks/usePalette';
import { describeHistory, type HistoryAudience } from '@/services/moderation/describeHistory';

const NODE_SIZE = 28;

interface HistoryTimelineProps {
  /** Oldest first, as the API returns them. */
  entries: readonly HistoryEntry[];
  /** When the memory was created. */
  createdAt: string;
  audience: HistoryAudience;
}

/** A memory's history, newest first. It belongs in a padded `GroupedList`. */
export function HistoryTimeline({ entries, createdAt, audience }: HistoryTimelineProps) {
  const { colors } = usePalette();
  const styles = useStyles();
  const events = describeHistory(entries, createdAt, audience);

  return (
    <View role="list" testID="history-timeline">
      {events.map((event, index) => {
        const { tone, icon } = STATUS_BADGES[event.status];
        const hasEarlierEvent = index < events.length - 1;
        return (
          <View key={events.length - index} role="listitem" accessible style={styles.event}>
            <View style={styles.rail}>
              <View style={[styles.node, { backgroundColor: colors[`${tone}Fill`] }]}>
                <Icon name={icon} size={16} color={tone} />
              </View>
              {hasEarlierEvent && <View style={styles.line} />}
            </View>
            <View style={[styles.text, hasEarlierEvent && styles.spaced]}>
              <AppText variant={index === 0 ? 'bodyStrong' : 'body'}>{event.title}</AppText>
              <AppText variant="caption" color="textSecondary">
                {format(event.createdAt, 'd MMM yyyy, HH:mm')}
              </AppText>
              {event.reason ? (
                <View style={styles.reason}>
                  <AppText variant="detail">{event.reason}</AppText>
                </View>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  event: { flexDirection: 'row', gap: space.sm + space.xs },
  rail: { alignItems: 'center' },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.separator },
  text: { flex: 1, gap: 2, paddingTop: 3 },
  spaced: { paddingBottom: space.md },
  reason: {
    marginTop: space.xs,
    paddingHorizontal: space.sm + space.xs,
    paddingVertical: space.sm,
    borderRadius: radii.field,
    backgroundColor: colors.control,
  },
}));
