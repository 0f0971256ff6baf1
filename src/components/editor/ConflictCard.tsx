import { View } from 'react-native';

import { AppText, GroupedList, NoticeBar, PillButton } from '@/components/common';
import { radii, space } from '@/constants/theme';
import { useDraftService } from '@/hooks/editor/useDraftState';
import { defineStyles } from '@/hooks/usePalette';
import type { Draft, DraftContent } from '@/models/draft';
import { toDraftContent } from '@/services/drafts/draftContent';
import { formatCoordinates, joinDetails } from '@/utils/format';

const FIELD_LABELS: Record<string, string> = {
  title: 'Title',
  body: 'Story',
  year: 'Year',
  spot: 'Spot',
};

function describeValue({ fields, items }: DraftContent, key: string): string {
  const { spot, ...textFields } = fields;
  const texts: Record<string, string | null> = {
    ...Object.fromEntries(items.map(({ id, textContent }) => [id, textContent])),
    ...textFields,
    spot: spot && joinDetails(spot.placeLabel, formatCoordinates(spot)),
  };
  return texts[key] || '(empty)';
}

/** Shows both versions of each conflicting value, and lets the owner keep one side. */
export function ConflictCard({ draft }: { draft: Draft }) {
  const styles = useStyles();
  const draftService = useDraftService();
  if (draft.conflictKeys.length === 0 || !draft.serverCopy) return null;
  const versions = [
    { side: 'local', content: draft, title: 'On this phone', action: 'Keep this version' },
    {
      side: 'remote',
      content: toDraftContent(draft.serverCopy),
      title: 'On the other device',
      action: 'Keep the other version',
    },
  ] as const;

  return (
    <View testID="conflict-card">
      <GroupedList isPadded>
        <NoticeBar
          tone="warning"
          title="Also changed on another device"
          message="Which version do you want to keep? Your other changes stay as they are."
        />
        {versions.map(({ side, content, title, action }) => (
          <View key={side} style={styles.version}>
            <AppText role="heading" variant="bodyStrong">
              {title}
            </AppText>
            {draft.conflictKeys.map((key) => (
              <View key={key}>
                <AppText variant="captionStrong" color="textSecondary">
                  {FIELD_LABELS[key] ?? 'Text'}
                </AppText>
                <AppText selectable>{describeValue(content, key)}</AppText>
              </View>
            ))}
            <PillButton
              label={action}
              variant="secondary"
              isCompact
              onPress={() => void draftService.resolveConflict(draft.id, side)}
            />
          </View>
        ))}
      </GroupedList>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  version: {
    gap: space.sm,
    padding: space.sm + space.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.separator,
  },
}));
