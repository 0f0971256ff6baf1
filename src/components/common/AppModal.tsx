import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';

interface AppModalProps extends PropsWithChildren {
  isVisible: boolean;
  /** The accessible name. */
  label: string;
  /** Called by Android's back button. */
  onClose: () => void;
}

/**
 * A transparent, edge-to-edge modal that is hidden while another screen covers its own. Otherwise
 * iOS would keep it above that screen, and Android would dismiss it without calling `onClose`.
 */
export function AppModal({ isVisible, label, onClose, children }: AppModalProps) {
  const isScreenFocused = useIsFocused();
  return (
    <Modal
      visible={isVisible && isScreenFocused}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={label}
    >
      {children}
    </Modal>
  );
}
