import { isLowAccuracy } from '@thenabouts/domain';

import { NoticePill } from '@/components/common';
import { LOW_ACCURACY_MESSAGE } from '@/constants/messages';
import { useLocationState } from '@/hooks/useAppStores';

/** Renders nothing without a fix, or with an accurate one. */
export function LowAccuracyNotice() {
  const isShown = useLocationState(({ fix }) => fix !== null && isLowAccuracy(fix.accuracyM));
  return isShown && <NoticePill message={LOW_ACCURACY_MESSAGE} icon="locate" />;
}
