import { AppText } from './AppText';
import { ModalSheet } from './ModalSheet';
import { NoticeBar } from './NoticeBar';
import { PillButton } from './PillButton';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Why the confirmed action failed. */
  errorMessage?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isBusy,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  return (
    <ModalSheet
      isVisible={isVisible}
      title={title}
      onClose={onCancel}
      testID="confirm-dialog"
      footer={
        <>
          <PillButton
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <PillButton label={cancelLabel} variant="secondary" onPress={onCancel} />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {errorMessage ? <NoticeBar tone="danger" message={errorMessage} /> : null}
    </ModalSheet>
  );
}
