import { useState } from 'react';
import { Keyboard } from 'react-native';

import { RoundButton, Screen, ScreenHeader } from '@/components/common';
import { EditorForm } from '@/components/editor/EditorForm';
import { MemoryUnavailable } from '@/components/editor/MemoryUnavailable';
import { PreviewModal } from '@/components/editor/PreviewModal';
import { useAuthorName } from '@/hooks/editor/useAuthorName';
import { useOpenDraft } from '@/hooks/editor/useOpenDraft';
import type { RootScreenProps } from '@/models/navigation';

/** Every change is stored on the phone at once, so closing the screen needs no confirmation. */
export function EditorScreen({ navigation, route }: RootScreenProps<'Editor'>) {
  const { memoryId } = route.params;
  const draft = useOpenDraft(memoryId);
  // Held above the form, which is unmounted while an expired session is renewed.
  const authorName = useAuthorName();
  const [isPreviewing, setIsPreviewing] = useState(false);
  if (isPreviewing && !draft) setIsPreviewing(false);

  function openPreview() {
    Keyboard.dismiss();
    setIsPreviewing(true);
  }

  return (
    <Screen testID="editor-screen">
      <ScreenHeader
        title={memoryId ? 'Edit memory' : 'New memory'}
        dismissKind="close"
        onDismiss={() => navigation.goBack()}
        trailing={
          draft && (
            <RoundButton
              icon="eye-outline"
              label="Preview"
              // Playback would take the audio session from a running recording.
              disabled={draft.isPicking}
              onPress={openPreview}
            />
          )
        }
      />
      {draft ? (
        <>
          <EditorForm draft={draft} authorName={authorName} />
          <PreviewModal
            draft={draft}
            authorName={authorName.value}
            isVisible={isPreviewing}
            onClose={() => setIsPreviewing(false)}
          />
        </>
      ) : (
        <MemoryUnavailable />
      )}
    </Screen>
  );
}
