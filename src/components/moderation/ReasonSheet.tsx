import { reasonSchema, TEXT_LIMITS } from '@thenabouts/domain';
import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import {
  AppText,
  ChoiceChip,
  ModalSheet,
  NoticeBar,
  PillButton,
  TextField,
} from '@/components/common';
import { space } from '@/constants/theme';
import { getErrorMessage } from '@/services/api/apiError';
import { applyPreset, findSelectedPreset, type ReasonPreset } from '@/services/moderation/reasons';

interface ReasonSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  presets: readonly ReasonPreset[];
  submitLabel: string;
  isDestructive?: boolean;
  isBusy: boolean;
  /** Why the last submission failed. */
  error: Error | null;
  onSubmit: (reason: string) => void;
  onClose: () => void;
}

/** Asks for a required reason, with presets to start from. The text survives closing the sheet. */
export function ReasonSheet({
  message,
  presets,
  submitLabel,
  isDestructive,
  isBusy,
  error,
  onSubmit,
  ...sheetProps
}: ReasonSheetProps) {
  const field = useRef<TextInput>(null);
  const [reason, setReason] = useState('');
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);
  const parsedReason = reasonSchema.safeParse(reason);
  const selectedPreset = findSelectedPreset(reason, presets);
  const isValidating = hasTriedSubmit || reason.trim() !== '';

  function submitReason() {
    setHasTriedSubmit(true);
    if (parsedReason.success) onSubmit(parsedReason.data);
    else field.current?.focus();
  }

  return (
    <ModalSheet
      {...sheetProps}
      testID="reason-sheet"
      footer={
        <>
          {error && <NoticeBar tone="danger" message={getErrorMessage(error)} />}
          <PillButton
            label={submitLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={submitReason}
          />
        </>
      }
    >
      <AppText variant="detail" color="textSecondary">
        {message}
      </AppText>
      <View role="radiogroup" aria-label="Common reasons" style={styles.presets}>
        {presets.map((preset) => (
          <ChoiceChip
            key={preset.label}
            label={preset.label}
            isSelected={preset === selectedPreset}
            onPress={() => setReason(applyPreset(reason, preset, presets))}
          />
        ))}
      </View>
      <TextField
        ref={field}
        label="Reason"
        placeholder="Choose one above, or write your own"
        multiline
        value={reason}
        onChangeText={setReason}
        lengthLimit={TEXT_LIMITS.reason.max}
        errorMessage={isValidating ? parsedReason.error?.issues[0]?.message : null}
        style={styles.field}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  field: { minHeight: 96 },
});
