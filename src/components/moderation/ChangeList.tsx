import type { ReviewedSnapshot } from '@thenabouts/domain';
import { Fragment, useMemo } from 'react';
import { Text, View } from 'react-native';

import { AppText, GroupedList } from '@/components/common';
import { space } from '@/constants/theme';
import { defineStyles } from '@/hooks/usePalette';
import { listChanges, type ContentChange } from '@/services/moderation/listChanges';

function ChangeRow({ label, segments }: ContentChange) {
  const styles = useStyles();
  const spokenText = segments
    .map(({ kind, text }) => (kind === 'unchanged' ? text : `(${kind}: ${text.trim()}) `))
    .join('');
  return (
    <View accessible role="group" aria-label={`${label}: ${spokenText.trim()}`} style={styles.row}>
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <AppText>
        {segments.map(({ kind, text }, index) =>
          kind === 'unchanged' ? (
            `${text} `.replace(/\s+/g, ' ')
          ) : (
            <Fragment key={index}>
              <Text style={styles[kind]}>{text.trimEnd()}</Text>{' '}
            </Fragment>
          ),
        )}
      </AppText>
    </View>
  );
}

interface ChangeListProps {
  title: string;
  before: ReviewedSnapshot;
  after: ReviewedSnapshot;
}

export function ChangeList({ title, before, after }: ChangeListProps) {
  const styles = useStyles();
  const changes = useMemo(() => listChanges(before, after), [before, after]);
  return (
    <GroupedList title={title}>
      {changes.map((change, index) => (
        <ChangeRow key={index} {...change} />
      ))}
      {changes.length === 0 && (
        <AppText style={styles.row}>Nothing. The memory is the same as before.</AppText>
      )}
    </GroupedList>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm + space.xs },
  added: {
    color: colors.success,
    backgroundColor: colors.successFill,
    textDecorationLine: 'underline',
  },
  removed: {
    color: colors.danger,
    backgroundColor: colors.dangerFill,
    textDecorationLine: 'line-through',
  },
}));
