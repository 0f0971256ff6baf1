import { useEffect } from 'react';
import { Gesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/models/content';
import { clampTranslation, scaleAboutFocus } from '@/services/content/zoomGeometry';

const DOUBLE_TAP_SCALE = 2.5;
/** A pinch that ends below this scale returns to the whole image, so that pages swipe again. */
const MIN_ZOOMED_SCALE = 1.05;
const DOUBLE_TAP_SLOP = 24;
const IDENTITY = { scale: 1, x: 0, y: 0 };

export interface ZoomState {
  /** While true, one finger pans the image. Setting it to false zooms out. */
  isZoomed: boolean;
  onZoomedChange: (isZoomed: boolean) => void;
}

/** Pinch, pan and double tap on a view of size `viewport`, with `image` centred in it. */
export function useZoomGesture(
  image: Size,
  viewport: Size,
  { isZoomed, onZoomedChange }: ZoomState,
) {
  const zoom = useSharedValue(IDENTITY);
  const focus = useSharedValue({ x: 0, y: 0 });
  const previousFocus = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming({ ...IDENTITY }));
  }, [isZoomed, zoom]);

  const toOffset = (x: number, y: number) => {
    'worklet';
    return { x: x - viewport.width / 2, y: y - viewport.height / 2 };
  };

  // Touch positions are relative to the view on every platform; the pinch's own focus is not.
  const trackFocus = ({ allTouches: [first, second] }: GestureTouchEvent) => {
    'worklet';
    if (first && second) focus.set(toOffset((first.x + second.x) / 2, (first.y + second.y) / 2));
  };

  const applyChange = (factor: number, deltaX: number, deltaY: number) => {
    'worklet';
    const { scale, x, y } = zoom.get();
    const scaled = scaleAboutFocus({ scale, x: x + deltaX, y: y + deltaY }, factor, focus.get());
    zoom.set(clampTranslation(scaled, image, viewport));
  };

  const pinch = Gesture.Pinch()
    .onTouchesDown(trackFocus)
    .onTouchesMove(trackFocus)
    .onStart(() => previousFocus.set(focus.get()))
    .onChange(({ scaleChange }) => {
      const { x, y } = focus.get();
      applyChange(scaleChange, x - previousFocus.get().x, y - previousFocus.get().y);
      previousFocus.set({ x, y });
    })
    .onEnd(() => {
      const staysZoomed = zoom.get().scale >= MIN_ZOOMED_SCALE;
      if (!staysZoomed) zoom.set(withTiming({ ...IDENTITY }));
      scheduleOnRN(onZoomedChange, staysZoomed);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .maxPointers(1)
    .minDistance(4)
    .onChange(({ changeX, changeY }) => applyChange(1, changeX, changeY));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_SLOP)
    .onStart(({ x, y }) => {
      if (!isZoomed) {
        const scaled = scaleAboutFocus(IDENTITY, DOUBLE_TAP_SCALE, toOffset(x, y));
        zoom.set(withTiming({ ...clampTranslation(scaled, image, viewport) }));
      }
      scheduleOnRN(onZoomedChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), zoomStyle };
}
