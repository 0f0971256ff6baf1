import { NoticePill } from '@/components/common';
import { LOW_ACCURACY_MESSAGE } from '@/constants/messages';
import { useLocationState } from '@/hooks/useAppStores';
import { selectHasLowAccuracy } from '@/stores/locationStore';

/** Renders nothing without a fix, or with an accurate one. */
export function LowAccuracyNotice() {
  const isShown = useLocationState(selectHasLowAccuracy);
  return isShown && <NoticePill message={LOW_ACCURACY_MESSAGE} icon="locate" />;
}
