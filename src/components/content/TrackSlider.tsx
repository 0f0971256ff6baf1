import { useEffect } from 'react';
import { View, type NativeSyntheticEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { radii, shadows, sizes } from '@/constants/theme';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { defineStyles } from '@/hooks/usePalette';

const THUMB_SIZE = 20;
const TRACK_HEIGHT = 4;
const STEP = 0.1;
/** Below the carousel's threshold: the gesture that activates first cancels the other. */
const DRAG_SLOP = 2;
const MAX_TAP_DURATION_MS = 5000;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** By accessibility action and by key. */
const STEP_DIRECTIONS: Record<string, number> = {
  increment: 1,
  ArrowRight: 1,
  decrement: -1,
  ArrowLeft: -1,
};

interface TrackSliderProps {
  label: string;
  /** From 0 to 1. The thumb follows it, except during a drag. */
  value: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  /** Receives the thumb's position on the UI thread, during a drag too. */
  thumbValue?: SharedValue<number>;
  isDisabled?: boolean;
  onDrag?: (value: number) => void;
  /** A drag ended, or the user tapped the track or stepped with a key or a screen reader. */
  onCommit: (value: number) => void;
}

/** Built on the gesture handler, so that a drag takes precedence over the carousel's swipe. */
export function TrackSlider({
  label,
  value,
  valueText,
  thumbValue,
  isDisabled = false,
  onDrag,
  onCommit,
}: TrackSliderProps) {
  const styles = useStyles();
  const [size, handleLayout] = useMeasuredSize();
  const travel = Math.max(1, (size?.width ?? 0) - THUMB_SIZE);
  const ownThumbValue = useSharedValue(value);
  const position = thumbValue ?? ownThumbValue;
  const isDragging = useSharedValue(false);

  useEffect(() => {
    if (!isDragging.get()) position.set(value);
  }, [value, isDragging, position]);

  const moveThumb = (x: number) => {
    'worklet';
    const nextValue = clamp((x - THUMB_SIZE / 2) / travel, 0, 1);
    position.set(nextValue);
    return nextValue;
  };
  const pan = Gesture.Pan()
    .enabled(!isDisabled)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .onStart(() => isDragging.set(true))
    .onUpdate(({ x }) => {
      const nextValue = moveThumb(x);
      if (onDrag) scheduleOnRN(onDrag, nextValue);
    })
    .onEnd(({ x }) => {
      isDragging.set(false);
      scheduleOnRN(onCommit, moveThumb(x));
    });
  const tap = Gesture.Tap()
    .enabled(!isDisabled)
    .maxDuration(MAX_TAP_DURATION_MS)
    .maxDistance(THUMB_SIZE)
    .onStart(({ x }) => scheduleOnRN(onCommit, moveThumb(x)));

  function applyStep(command: string) {
    const direction = STEP_DIRECTIONS[command];
    if (direction && !isDisabled) onCommit(clamp(value + direction * STEP, 0, 1));
  }
  // `View` accepts `onKeyDown`, but its type declarations omit it.
  const keyboardProps = {
    onKeyDown: (event: NativeSyntheticEvent<{ key: string }>) => applyStep(event.nativeEvent.key),
  };

  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (position.get() - 1) * travel }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: position.get() * travel },
      { scale: withTiming(isDragging.get() ? 1.3 : 1, { duration: 120 }) },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        tabIndex={0}
        // `role="slider"` does not give the adjustable trait on iOS.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-disabled={isDisabled}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(value * 100)}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => applyStep(nativeEvent.actionName)}
        onLayout={handleLayout}
        style={styles.slider}
        {...keyboardProps}
      >
        <View style={styles.track}>
          {size && <Animated.View style={[styles.fill, fillStyle]} />}
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  slider: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.panelBorder,
  },
  fill: { flex: 1, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    ...shadows.control,
  },
}));
