import { computeSmoothingFactor } from './lowPass';

const TIME_CONSTANT_S = 20;
const UNRELIABLE_DEVIATION_UT = 19;
/** Hysteresis, so that the hint does not flicker. */
const RECOVERED_DEVIATION_UT = 17;

/** Reports the compass as unreliable while the exponential mean of the field deviation is high. */
export function createReliabilityMonitor() {
  let sampleCount = 0;
  let meanDeviationUt = 0;
  let isUnreliable = false;

  return {
    isUnreliable: () => isUnreliable,
    addDeviation(deviationUt: number, intervalS: number) {
      sampleCount += 1;
      const factor = Math.max(1 / sampleCount, computeSmoothingFactor(TIME_CONSTANT_S, intervalS));
      meanDeviationUt += factor * (deviationUt - meanDeviationUt);
      isUnreliable =
        meanDeviationUt > (isUnreliable ? RECOVERED_DEVIATION_UT : UNRELIABLE_DEVIATION_UT);
    },
  };
}
