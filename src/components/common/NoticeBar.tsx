import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, space, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { useVoiceOverAlert } from '@/hooks/useVoiceOverAlert';

import { AppText } from './AppText';
import { BlurPanel } from './BlurPanel';
import { Icon, type IconName } from './Icon';
import { PillButton, type PillButtonProps } from './PillButton';

const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  neutral: 'information-circle',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

interface NoticeBarProps extends NoticeProps {
  title?: string;
  action?: PillButtonProps;
}

/** A tinted message within a screen's content. */
export function NoticeBar({
  title,
  message,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
  style,
  testID,
}: NoticeBarProps) {
  const { colors } = usePalette();
  const isProblem = tone === 'danger' || tone === 'warning';
  useVoiceOverAlert(isProblem ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <View
      role="alert"
      aria-live="polite"
      testID={testID}
      style={[styles.bar, { backgroundColor: colors[`${tone}Fill`] }, style]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="detailStrong" color={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="detail">{message}</AppText>
        {action && <PillButton variant="secondary" isCompact style={styles.action} {...action} />}
      </View>
    </View>
  );
}

/** A short status that floats over the map or the camera. */
export function NoticePill({
  message,
  tone = 'warning',
  icon = TONE_ICONS[tone],
  style,
  testID,
}: NoticeProps) {
  return (
    <BlurPanel role="alert" aria-live="polite" testID={testID} style={[styles.pill, style]}>
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="detailStrong" style={styles.pillText}>
        {message}
      </AppText>
    </BlurPanel>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xs,
    borderRadius: radii.card,
  },
  text: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: space.sm },
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget - space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  pillText: { flexShrink: 1, minWidth: 0 },
});
