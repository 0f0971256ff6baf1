import { TEXT_LIMITS } from '@thenabouts/domain';
import { View } from 'react-native';

import { AppText, GroupedList, NoticeBar, PillButton, TextField } from '@/components/common';
import { INTERNET_REQUIRED_MESSAGE } from '@/constants/messages';
import { radii, space } from '@/constants/theme';
import type { AuthorName } from '@/hooks/editor/useAuthorName';
import type { EditorActions } from '@/hooks/editor/useEditorActions';
import { useDeviceState } from '@/hooks/useAppStores';
import { defineStyles } from '@/hooks/usePalette';
import { getErrorMessage } from '@/services/api/apiError';

import { IconNote } from './IconNote';

interface SubmitSectionProps {
  actions: EditorActions;
  authorName: AuthorName;
  /** A submitted memory is saved from the footer, so it gets no buttons here. */
  isSubmitted: boolean;
}

export function SubmitSection({ actions, authorName, isSubmitted }: SubmitSectionProps) {
  const styles = useStyles();
  const { submission } = actions;
  const isOnline = useDeviceState((state) => state.isOnline);
  const missingSteps = [...actions.missingSteps, ...(isOnline ? [] : [INTERNET_REQUIRED_MESSAGE])];

  return (
    <GroupedList title="Sharing" isPadded>
      <TextField
        label="Author name"
        hint={
          isSubmitted
            ? 'Goes on this memory with the next change that you save.'
            : 'Visitors see this name with the memory.'
        }
        autoComplete="name"
        enterKeyHint="done"
        lengthLimit={TEXT_LIMITS.displayName.max}
        value={authorName.value}
        errorMessage={authorName.validationMessage ?? authorName.saveErrorMessage}
        onChangeText={authorName.setValue}
        // The field shows a failure through `saveErrorMessage`.
        onBlur={() => void authorName.saveName().catch(() => undefined)}
      />
      <View style={styles.list}>
        <IconNote
          icon="earth"
          text="The spot will be public, with everything you add, once a moderator activates it."
        />
        <IconNote
          icon="shield-checkmark-outline"
          text="You must have the right to share these photos, videos and recordings."
        />
      </View>
      {!isSubmitted && missingSteps.length > 0 && (
        <View style={[styles.list, styles.checklist]} aria-live="polite" testID="missing-steps">
          <AppText variant="detailStrong" color="accentText">
            Before you can submit
          </AppText>
          {missingSteps.map((step) => (
            <IconNote
              key={step}
              icon="ellipse-outline"
              iconColor="accentText"
              textColor="text"
              text={step}
            />
          ))}
        </View>
      )}
      {!isSubmitted && (
        <View style={styles.list}>
          {(submission.isError || submission.data === false) && (
            <NoticeBar
              tone="danger"
              title="Not submitted"
              message={
                submission.isError
                  ? getErrorMessage(submission.error)
                  : 'Something changed just now. Look over the memory, then submit it again.'
              }
            />
          )}
          <PillButton
            label="Submit"
            icon="paper-plane"
            disabled={missingSteps.length > 0}
            isBusy={submission.isPending}
            onPress={() => submission.mutate()}
          />
          <PillButton label="Save as draft" variant="secondary" onPress={actions.saveDraft} />
        </View>
      )}
    </GroupedList>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  list: { gap: space.sm },
  checklist: {
    padding: space.sm + space.xs,
    borderRadius: radii.field,
    backgroundColor: colors.accentFill,
  },
}));
