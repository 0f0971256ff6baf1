import { normalizeSignedAngleDeg } from '@thenabouts/domain';
import { useEffect, useRef } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

const TRANSITION_MS = 600;

/** Interpolates the short way between the bearings of successive fixes. The value is not wrapped. */
export function useAnimatedBearing(bearingDeg: number): SharedValue<number> {
  const animatedBearingDeg = useSharedValue(bearingDeg);
  const unwrappedBearingDeg = useRef(bearingDeg);

  useEffect(() => {
    unwrappedBearingDeg.current += normalizeSignedAngleDeg(
      bearingDeg - unwrappedBearingDeg.current,
    );
    animatedBearingDeg.set(withTiming(unwrappedBearingDeg.current, { duration: TRANSITION_MS }));
  }, [animatedBearingDeg, bearingDeg]);

  return animatedBearingDeg;
}
