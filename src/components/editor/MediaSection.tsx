import { MAX_MEDIA_ITEM_COUNT, MEDIA_COUNT_MESSAGE, MEDIA_KIND_NOUNS } from '@thenabouts/domain';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ConfirmDialog, GroupedList, LoadingView, NoticeBar } from '@/components/common';
import { space } from '@/constants/theme';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useDraftMedia } from '@/hooks/editor/useDraftMedia';
import { useDraftService } from '@/hooks/editor/useDraftState';
import { useMediaSources } from '@/hooks/editor/useMediaSources';
import { PermissionDeniedError } from '@/models/device';
import type { Draft, DraftItem } from '@/models/draft';
import { PICK_FAILURE_MESSAGE } from '@/services/drafts/importPickedFile';

import { AddMediaButtons, type MediaSource } from './AddMediaButtons';
import { MediaItemRow } from './MediaItemRow';
import { RecorderPanel } from './RecorderPanel';

const PERMISSION_MESSAGES: Record<PermissionDeniedError['permission'], string> = {
  camera: 'To take a photo or video, allow Thenabouts to use the camera.',
  microphone: 'To record sound, allow Thenabouts to use the microphone.',
  mediaLibrary: 'To pick from your library, allow Thenabouts to use your photos.',
};

function PickErrorNotice({ error }: { error: Error }) {
  const { links } = useRuntime().services;
  if (!(error instanceof PermissionDeniedError)) {
    return <NoticeBar tone="danger" message={PICK_FAILURE_MESSAGE} />;
  }
  return (
    <NoticeBar
      tone="warning"
      message={PERMISSION_MESSAGES[error.permission]}
      action={{ label: 'Settings', onPress: () => void links.openSettings() }}
    />
  );
}

export function MediaSection({ draft }: { draft: Draft }) {
  const draftService = useDraftService();
  const items = useDraftMedia(draft);
  const { addition, recordingSession } = useMediaSources(draft);
  // The item outlives the dialog's visibility, so that its title stays during the fade.
  const [removal, setRemoval] = useState<{ item: DraftItem; isVisible: boolean } | null>(null);
  const isFull = items.length >= MAX_MEDIA_ITEM_COUNT;
  const refusals = addition.data ?? [];

  function addItem(source: MediaSource) {
    addition.reset();
    if (source === 'text') return draftService.addTextItem(draft.id);
    Keyboard.dismiss();
    addition.mutate(source);
  }

  function removeItem(item: DraftItem) {
    addition.reset();
    draftService.removeItem(draft.id, item.id);
    setRemoval({ item, isVisible: false });
  }

  return (
    <>
      <GroupedList
        title="Photos, video and sound"
        footnote={
          isFull && !refusals.includes(MEDIA_COUNT_MESSAGE)
            ? MEDIA_COUNT_MESSAGE
            : `${items.length} of ${MAX_MEDIA_ITEM_COUNT} items`
        }
      >
        {items.map((item, index) => (
          <MediaItemRow
            key={item.id}
            draft={draft}
            item={item}
            index={index}
            onRemove={() =>
              item.textContent === '' ? removeItem(item) : setRemoval({ item, isVisible: true })
            }
          />
        ))}
        {(!isFull || refusals.length > 0 || recordingSession) && (
          <View style={styles.sources}>
            {addition.error && <PickErrorNotice error={addition.error} />}
            {refusals.map((message) => (
              <NoticeBar key={message} tone="danger" message={message} testID="media-refusal" />
            ))}
            {addition.isPending && !recordingSession && <LoadingView isCompact label="Adding…" />}
            {recordingSession ? (
              <RecorderPanel session={recordingSession} />
            ) : (
              !isFull && <AddMediaButtons isDisabled={draft.isPicking} onSelect={addItem} />
            )}
          </View>
        )}
      </GroupedList>
      {removal && (
        <ConfirmDialog
          isVisible={removal.isVisible}
          title={`Remove this ${MEDIA_KIND_NOUNS[removal.item.kind]}?`}
          message="It will no longer be part of this memory. If you made it in Thenabouts, this is the only copy."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => removeItem(removal.item)}
          onCancel={() => setRemoval({ ...removal, isVisible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ sources: { padding: space.md, gap: space.sm } });
