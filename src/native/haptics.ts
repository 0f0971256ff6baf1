import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticIntent, Haptics } from '@/models/device';

const FEEDBACK_BY_INTENT: Record<HapticIntent, () => Promise<void>> = {
  selection: selectionAsync,
  aligned: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics: Haptics = {
  playFeedback: (intent) => void FEEDBACK_BY_INTENT[intent]().catch(() => undefined),
};
