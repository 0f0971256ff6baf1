import type { ReportedMemory } from '@thenabouts/domain';
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { StyleSheet, View } from 'react-native';

import { AppText, GroupedList, Icon } from '@/components/common';
import { space } from '@/constants/theme';
import { formatCount, joinDetails } from '@/utils/format';

export function ReportList({ reports }: Pick<ReportedMemory, 'reports'>) {
  return (
    <GroupedList title="Reports from visitors" isPadded>
      {reports.map(({ reason, count, lastReportedAt }) => (
        <View key={reason} accessible style={styles.report}>
          <Icon name="flag" color="danger" />
          <View style={styles.text}>
            <AppText>{reason}</AppText>
            <AppText variant="detail" color="textSecondary">
              {joinDetails(
                formatCount(count, 'report'),
                `${formatDistanceToNow(lastReportedAt)} ago`,
              )}
            </AppText>
          </View>
        </View>
      ))}
    </GroupedList>
  );
}

const styles = StyleSheet.create({
  report: { flexDirection: 'row', gap: space.sm + space.xs },
  text: { flex: 1, gap: 2 },
});
