import { StateView, type IconName, type PillButtonProps } from '@/components/common';
import { INTERNET_REQUIRED_MESSAGE } from '@/constants/messages';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useAnnouncement } from '@/hooks/camera/useAnnouncement';
import type { CameraBlocker } from '@/hooks/camera/useCameraBlocker';

import { CenteredCard } from './CenteredCard';

const BLOCKER_CONTENT: Record<CameraBlocker, { icon: IconName; title: string; message: string }> = {
  offline: {
    icon: 'cloud-offline',
    title: INTERNET_REQUIRED_MESSAGE,
    message: 'You can carry on from here as soon as you’re back online.',
  },
  withdrawn: {
    icon: 'eye-off',
    title: 'This memory is no longer available',
    message: 'It has just been taken off the map. There may be others close by.',
  },
  cameraUndetermined: {
    icon: 'camera',
    title: 'See it where it happened',
    message: 'Thenabouts uses your camera to show this memory on its spot. Nothing is recorded.',
  },
  cameraDenied: {
    icon: 'videocam-off',
    title: 'Camera access is off',
    message:
      'Memories appear over the live view of their spot. Allow Thenabouts to use the camera, then come back.',
  },
  cameraFailed: {
    icon: 'alert-circle',
    title: 'The camera couldn’t start',
    message: 'Close any other app that is using it, then try again.',
  },
  locationOff: {
    icon: 'location',
    title: 'Location is off',
    message: 'Thenabouts needs your position to point you to this memory.',
  },
  noFix: {
    icon: 'locate',
    title: 'Finding your position…',
    message: 'This is quickest outdoors, under open sky.',
  },
};

interface BlockerCardProps {
  blocker: CameraBlocker;
  onRequestCamera: () => void;
  onExit: () => void;
}

/** Explains why camera mode cannot go on, and offers the way forward. */
export function BlockerCard({ blocker, onRequestCamera, onExit }: BlockerCardProps) {
  const { services, locationStore } = useRuntime();
  const actions: Partial<Record<CameraBlocker, PillButtonProps>> = {
    withdrawn: { label: 'Find another', onPress: onExit },
    cameraUndetermined: { label: 'Continue', onPress: onRequestCamera },
    cameraDenied: { label: 'Settings', onPress: () => void services.links.openSettings() },
    cameraFailed: { label: 'Retry', icon: 'refresh', onPress: onRequestCamera },
    locationOff: {
      label: 'Enable location',
      onPress: () => void locationStore.getState().enableLocation(),
    },
  };
  useAnnouncement(BLOCKER_CONTENT[blocker].title);

  return (
    <CenteredCard>
      <StateView {...BLOCKER_CONTENT[blocker]} action={actions[blocker]} testID="camera-blocker" />
    </CenteredCard>
  );
}
