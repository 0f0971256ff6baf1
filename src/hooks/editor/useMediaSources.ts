import { useMutation } from '@tanstack/react-query';
import { MAX_MEDIA_ITEM_COUNT, MEDIA_LIMITS } from '@thenabouts/domain';
import { useEffect, useRef, useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { Draft } from '@/models/draft';
import type { PickedFile } from '@/models/media';

import { useDraftService } from './useDraftState';

export type FileSource = 'library' | 'cameraPhoto' | 'cameraVideo' | 'recorder' | 'audioFile';

export interface RecordingSession {
  getDurationSec: () => number;
  /** Only the first call has an effect. */
  stopRecording: (outcome: 'keep' | 'discard') => void;
}

/** Adds files to `draft`. The mutation's data are the messages of the refused files. */
export function useMediaSources(draft: Draft) {
  const { mediaPicker, audioRecorder } = useRuntime().services;
  const draftService = useDraftService();
  const [recordingSession, setRecordingSession] = useState<RecordingSession | null>(null);
  const unmountOutcome = useRef<Promise<'keep'>>(null);

  // Leaving the editor, or losing the session, ends a recording and keeps it.
  useEffect(() => {
    let keepRecording: (outcome: 'keep') => void;
    unmountOutcome.current = new Promise((resolve) => (keepRecording = resolve));
    return () => keepRecording('keep');
  }, []);

  async function recordAudio(): Promise<PickedFile[]> {
    const recording = await audioRecorder.startRecording(MEDIA_LIMITS.audio.maxDurationSec);
    const chosenOutcome = new Promise((stopRecording) =>
      setRecordingSession({ getDurationSec: recording.getDurationSec, stopRecording }),
    );
    const outcome = await Promise.race([chosenOutcome, unmountOutcome.current]);
    setRecordingSession(null);
    if (outcome === 'keep') return [await recording.finishRecording()];
    await recording.discardRecording();
    return [];
  }

  const pickersBySource: Record<FileSource, () => Promise<PickedFile[]>> = {
    library: () => mediaPicker.pickFromLibrary(MAX_MEDIA_ITEM_COUNT - draft.items.length),
    cameraPhoto: () => mediaPicker.captureWithCamera('image'),
    cameraVideo: () => mediaPicker.captureWithCamera('video'),
    recorder: recordAudio,
    audioFile: mediaPicker.pickAudioFile,
  };
  const addition = useMutation({
    mutationFn: (source: FileSource) => draftService.addFiles(draft.id, pickersBySource[source]),
  });

  return { addition, recordingSession };
}
