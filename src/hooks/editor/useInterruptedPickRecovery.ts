import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDraftRuntime } from '@/contexts/DraftContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { PICK_FAILURE_MESSAGE } from '@/services/drafts/importPickedFile';

import { useSessionState } from '../useAppStores';
import { useToast } from '../useToast';

/**
 * Android can destroy the app while the camera or a picker is open. At the next launch this adds
 * the result to its draft and reopens the editor.
 */
export function useInterruptedPickRecovery() {
  const navigation = useNavigation();
  const { services, sessionStore } = useRuntime();
  const { draftStore, draftService } = useDraftRuntime();
  const isRestoring = useSessionState((state) => state.isRestoring);
  const showToast = useToast();

  useEffect(() => {
    const draft = Object.values(draftStore.getState().drafts).find(({ isPicking }) => isPicking);
    if (isRestoring || !draft) return;
    if (draft.ownerId === sessionStore.getState().profile?.id) {
      navigation.navigate('Editor', { memoryId: draft.id });
    }
    void draftService
      .addFiles(draft.id, services.mediaPicker.recoverInterruptedPick)
      .catch(() => [PICK_FAILURE_MESSAGE])
      .then(([refusal]) => refusal && showToast(refusal, 'danger'));
  }, [isRestoring, navigation, services, sessionStore, draftStore, draftService, showToast]);
}
