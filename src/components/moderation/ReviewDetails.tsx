import type { Memory, MemoryStatus } from '@thenabouts/domain';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { GroupTitle, ScreenContent, StatusBadge } from '@/components/common';
import { ContentPanel } from '@/components/content/ContentPanel';
import { HistoryCard } from '@/components/content/HistoryCard';
import { space } from '@/constants/theme';
import { useReviewSession } from '@/hooks/moderation/useReviewSession';

import { ChangeList } from './ChangeList';
import { ConflictNotice } from './ConflictNotice';
import { DecisionBar } from './DecisionBar';
import { ReportList } from './ReportList';
import { SpotCard } from './SpotCard';

const PANEL_HEIGHT_FRACTION = 0.62;
const MIN_PANEL_HEIGHT = 500;
const SHORT_STORY = { maxLength: 200, panelHeight: 340 };

function computePanelHeight({ media, body }: Memory, screenHeight: number): number {
  if (media.length === 0 && body.length <= SHORT_STORY.maxLength) return SHORT_STORY.panelHeight;
  return Math.max(MIN_PANEL_HEIGHT, screenHeight * PANEL_HEIGHT_FRACTION);
}

interface ReviewDetailsProps {
  latest: Memory;
  listedStatus?: MemoryStatus;
}

/** Everything that a decision rests on, and the decision's buttons. */
export function ReviewDetails({ latest, listedStatus }: ReviewDetailsProps) {
  const session = useReviewSession(latest, listedStatus);
  const { memory, opened, conflict } = session;
  const reports = latest.reports ?? [];
  const panelHeight = computePanelHeight(memory, useSafeAreaFrame().height);
  const snapshot = memory.status === 'pending' ? memory.lastReviewedSnapshot : null;
  const itemCount = memory.media.length;

  return (
    <>
      {/* A new version starts at the top, on its first page, with a reloaded history. */}
      <ScreenContent
        key={`${memory.revision}:${memory.status}`}
        contentContainerStyle={styles.content}
      >
        {conflict && <ConflictNotice conflict={conflict} status={memory.status} />}
        {memory.revision !== opened.revision && (
          <ChangeList title="Changed since you opened it" before={opened} after={memory} />
        )}
        {reports.length > 0 && <ReportList reports={reports} />}
        {snapshot && (
          <ChangeList title="Changed since the last decision" before={snapshot} after={memory} />
        )}
        <View style={styles.preview}>
          <View style={styles.summary}>
            <View style={styles.summaryText}>
              <GroupTitle>What visitors see{itemCount > 1 && `, on ${itemCount} pages`}</GroupTitle>
            </View>
            <StatusBadge status={memory.status} />
          </View>
          <View style={{ height: panelHeight }}>
            <ContentPanel content={memory} />
          </View>
        </View>
        <SpotCard memory={memory} />
        <HistoryCard memory={memory} audience="moderator" />
      </ScreenContent>
      <DecisionBar session={session} hasReports={reports.length > 0} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.sm, paddingBottom: space.lg },
  preview: { gap: space.sm },
  summary: { flexDirection: 'row', paddingEnd: space.md },
  summaryText: { flex: 1 },
});
