import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ConfirmDialog, PillButton, ScreenFooter } from '@/components/common';
import { space } from '@/constants/theme';
import { useDraftService } from '@/hooks/editor/useDraftState';
import type { EditorActions } from '@/hooks/editor/useEditorActions';
import type { Draft } from '@/models/draft';
import { getErrorMessage } from '@/services/api/apiError';
import { hasUnsentChanges } from '@/services/drafts/draftContent';

import { IconNote } from './IconNote';

/** Saves or discards the changes to a pending or active memory. */
export function SaveChangesFooter({ draft, actions }: { draft: Draft; actions: EditorActions }) {
  const draftService = useDraftService();
  const [openDialog, setOpenDialog] = useState<'save' | 'discard' | null>(null);
  const { changeSaving, missingSteps } = actions;
  const status = draft.serverCopy?.status;
  const hasChanges = hasUnsentChanges(draft);
  const wasActivatedMeanwhile =
    hasChanges && status === 'active' && changeSaving.variables === 'pending';
  const note =
    missingSteps[0] ??
    (changeSaving.error && getErrorMessage(changeSaving.error)) ??
    (wasActivatedMeanwhile && 'Not saved yet: a moderator has just activated this memory.');

  function saveChanges() {
    Keyboard.dismiss();
    setOpenDialog(null);
    changeSaving.mutate(status);
  }

  function discardChanges() {
    setOpenDialog(null);
    changeSaving.reset();
    void draftService.discardChanges(draft.id);
  }

  return (
    <ScreenFooter>
      {note ? <IconNote icon="alert-circle" textColor="warning" text={note} role="alert" /> : null}
      <View style={styles.buttons}>
        <PillButton
          label="Discard"
          variant="secondary"
          disabled={!hasChanges || changeSaving.isPending}
          onPress={() => setOpenDialog('discard')}
          style={styles.discardButton}
        />
        <PillButton
          label="Save changes"
          disabled={!hasChanges || missingSteps.length > 0}
          isBusy={changeSaving.isPending}
          onPress={status === 'active' ? () => setOpenDialog('save') : saveChanges}
          style={styles.saveButton}
        />
      </View>
      <ConfirmDialog
        isVisible={openDialog === 'save'}
        title="Save and send for review?"
        message="This memory will leave the map until a moderator has reviewed it again."
        confirmLabel="Save and send for review"
        cancelLabel="Keep editing"
        onConfirm={saveChanges}
        onCancel={() => setOpenDialog(null)}
      />
      <ConfirmDialog
        isVisible={openDialog === 'discard'}
        title="Discard your changes?"
        message="The memory goes back to the version that was last sent."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={discardChanges}
        onCancel={() => setOpenDialog(null)}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.sm },
  discardButton: { flexGrow: 1, paddingHorizontal: space.md },
  saveButton: { flexGrow: 3, paddingHorizontal: space.md },
});
