import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ErrorView, LoadingView } from '@/components/common';
import { ContentPanel } from '@/components/content/ContentPanel';
import { useAnnouncement } from '@/hooks/camera/useAnnouncement';
import { useOverlayInsets } from '@/hooks/camera/useOverlayInsets';
import type { TargetMemory } from '@/hooks/camera/useTargetMemory';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import type { Viewport } from '@/services/capture/projection';

import { CenteredCard } from './CenteredCard';
import { PanelTransition } from './PanelTransition';

/** On a fast network the reply arrives before the loading card would flash. */
const DELAYED_FADE_IN = FadeIn.delay(200);

interface CapturedContentProps {
  targetMemory: TargetMemory;
  /** While false the panel stays mounted, with its layout, page and playback position. */
  isOpen: boolean;
  markerBearingDeg: number | undefined;
  viewport: Viewport;
  onRetry: () => void;
  onClose: () => void;
}

/** The target's content panel, or its loading or error state. It is laid out during aiming. */
export function CapturedContent({
  targetMemory: { memory, isVerified, loadError },
  isOpen,
  markerBearingDeg,
  viewport,
  onRetry,
  onClose,
}: CapturedContentProps) {
  const navigation = useNavigation();
  const { top, contentTop, bottom, horizontal } = useOverlayInsets();
  const panelTop = useIsShortScreen() ? top : contentTop;
  const frame = { top: panelTop, bottom, left: horizontal, right: horizontal };
  const isRevealed = isOpen && isVerified;
  useAnnouncement(memory && isRevealed ? `Memory opened: ${memory.title}` : null);

  // Android's back button closes the panel first. Every other way of leaving goes through.
  usePreventRemove(isOpen, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') onClose();
    else navigation.dispatch(action);
  });

  return (
    <>
      <PanelTransition isOpen={isRevealed} markerBearingDeg={markerBearingDeg} viewport={viewport}>
        <View style={[styles.frame, frame]}>
          {memory && (
            <ContentPanel content={memory} onClose={onClose} isHidden={!isRevealed} isOverCamera />
          )}
        </View>
      </PanelTransition>
      {isOpen && !isVerified && (
        <Animated.View entering={DELAYED_FADE_IN} style={StyleSheet.absoluteFill}>
          <CenteredCard>
            {loadError ? (
              <ErrorView title="Couldn’t open this memory" error={loadError} onRetry={onRetry} />
            ) : (
              <LoadingView label="Opening the memory…" />
            )}
          </CenteredCard>
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ frame: { position: 'absolute' } });
