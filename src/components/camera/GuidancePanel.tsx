import { CAMERA_RANGE_M } from '@thenabouts/domain';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AppText, BlurPanel, Icon, PillButton, type IconName } from '@/components/common';
import { radii, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/camera/useAnnouncement';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { defineStyles } from '@/hooks/usePalette';
import type { CompassStatus } from '@/models/pose';
import type { AimInstruction, Sighting } from '@/models/sighting';
import { formatMetricDistance, joinDetails } from '@/utils/format';

import { GuidanceRow, type GuidanceRowProps } from './GuidanceRow';
import { InstructionRows } from './InstructionRows';

const COMPASS_HINTS: Partial<Record<CompassStatus, { icon: IconName; text: string }>> = {
  unreliable: {
    icon: 'infinite',
    text: 'Compass unreliable. Wave it in a figure\u00A08 to calibrate.',
  },
  missing: {
    icon: 'infinite',
    text: 'If your phone has one, wave it in a figure\u00A08 to calibrate.',
  },
  flatOnly: { icon: 'compass', text: 'Hold your phone flat and aim with its top edge.' },
};

interface GuidancePanelProps {
  target: Sighting;
  isInRange: boolean;
  compassStatus: CompassStatus;
  instruction: SharedValue<AimInstruction>;
  /** Shows the "Show memory" button. */
  onShowMemory?: () => void;
}

/** The next step toward the memory: which way to turn, or what stands in the way. */
export function GuidancePanel({
  target,
  isInRange,
  compassStatus,
  instruction,
  onShowMemory,
}: GuidancePanelProps) {
  const styles = useStyles();
  const distance = formatMetricDistance(target.distanceM);
  const hint = isInRange ? COMPASS_HINTS[compassStatus] : undefined;
  const isShortScreen = useIsShortScreen();
  const targetDescription = joinDetails(distance, target.memory.title);

  let obstacle: GuidanceRowProps | null = null;
  if (!isInRange) {
    const detail = `${distance} away. It opens within ${CAMERA_RANGE_M}\u00A0m.`;
    obstacle = { icon: 'walk', title: 'Move closer', detail };
  } else if (compassStatus === 'missing') {
    obstacle = {
      icon: 'compass-outline',
      title: 'No compass',
      detail: targetDescription,
      detailLineCount: 1,
    };
  }
  useAnnouncement([obstacle?.title, hint?.text].filter(Boolean).join('. '));

  return (
    <BlurPanel style={[styles.panel, isShortScreen && styles.compactPanel]} testID="guidance-panel">
      {obstacle ? (
        <GuidanceRow {...obstacle} />
      ) : (
        <InstructionRows
          instruction={instruction}
          targetDescription={
            isShortScreen && (hint ?? onShowMemory) ? undefined : targetDescription
          }
        />
      )}
      {hint && isShortScreen && (
        <AppText variant="caption" color="warning">
          {hint.text}
        </AppText>
      )}
      {hint && !isShortScreen && (
        <View style={styles.hint}>
          <Icon name={hint.icon} size={22} color="warning" />
          <AppText variant="detail" style={styles.hintText}>
            {hint.text}
          </AppText>
        </View>
      )}
      {isInRange && onShowMemory && (
        <PillButton
          label="Show memory"
          icon="eye"
          isCompact={isShortScreen}
          onPress={onShowMemory}
        />
      )}
    </BlurPanel>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  panel: { padding: space.md, gap: space.sm + space.xs, borderRadius: radii.sheet },
  compactPanel: { paddingVertical: space.sm + space.xs, gap: space.xs + 2 },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xs,
    paddingTop: space.sm + space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  hintText: { flex: 1 },
}));
