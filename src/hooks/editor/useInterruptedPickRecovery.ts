import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import { PICK_FAILURE_MESSAGE } from '@/services/drafts/importPickedFile';

import { useSessionState } from '../useAppStores';
import { useFlashToast } from '../useFlashToast';
import { useDraftService } from './useDraftState';

/**
 * Android can destroy the app while the camera or a picker is open. At the next launch this adds
 * the result to its draft and reopens the editor.
 */
export function useInterruptedPickRecovery() {
  const navigation = useNavigation();
  const { sessionStore } = useRuntime();
  const draftService = useDraftService();
  const isRestoring = useSessionState((state) => state.isRestoring);
  const showToast = useFlashToast();

  useEffect(() => {
    const recovery = isRestoring ? null : draftService.recoverInterruptedPick();
    if (!recovery) return;
    if (recovery.draft.ownerId === sessionStore.getState().profile?.id) {
      navigation.navigate('Editor', { memoryId: recovery.draft.id });
    }
    void recovery.refusals
      .catch(() => [PICK_FAILURE_MESSAGE])
      .then(([refusal]) => refusal && showToast(refusal, 'danger'));
  }, [isRestoring, navigation, sessionStore, draftService, showToast]);
}
