import type { PropsWithChildren } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { radii, space } from '@/constants/theme';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { defineStyles, usePalette } from '@/hooks/usePalette';
import { getErrorMessage } from '@/services/api/apiError';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PillButton, type PillButtonProps } from './PillButton';

interface StateViewProps extends PropsWithChildren {
  icon?: IconName;
  title: string;
  message?: string;
  action?: PillButtonProps;
  /** Less padding, for use inside a sheet or a card. */
  isCompact?: boolean;
  testID?: string;
}

/** An empty or blocked state, centred in the available space, with the next step as its action. */
export function StateView({
  icon,
  title,
  message,
  action,
  isCompact,
  testID,
  children,
}: StateViewProps) {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const isDense = isCompact === true || isShortScreen;
  return (
    <View
      style={[styles.container, isDense && styles.dense, isCompact && styles.compact]}
      testID={testID}
    >
      {icon && (
        <View style={[styles.iconCircle, isShortScreen && styles.smallIconCircle]}>
          <Icon name={icon} size={isShortScreen ? 24 : 32} color="accentText" />
        </View>
      )}
      <AppText
        role="heading"
        variant={isDense ? 'subheading' : 'heading'}
        isCentered
        style={styles.text}
      >
        {title}
      </AppText>
      {message ? (
        <AppText
          variant={isDense ? 'detail' : 'body'}
          color="textSecondary"
          isCentered
          style={styles.text}
        >
          {message}
        </AppText>
      ) : null}
      {action && <PillButton style={styles.action} {...action} />}
      {children}
    </View>
  );
}

export function LoadingView({
  label = 'Loading…',
  isCompact,
}: {
  label?: string;
  isCompact?: boolean;
}) {
  const { colors } = usePalette();
  const styles = useStyles();
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <ActivityIndicator aria-label={label} color={colors.accentText} />
      <AppText variant="detail" color="textSecondary" isCentered>
        {label}
      </AppText>
    </View>
  );
}

interface ErrorViewProps extends Pick<StateViewProps, 'title' | 'isCompact'> {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorView({ title, error, onRetry, isCompact }: ErrorViewProps) {
  return (
    <StateView
      icon={isCompact ? undefined : 'cloud-offline-outline'}
      title={title}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', icon: 'refresh', onPress: () => void onRetry() }}
      isCompact={isCompact}
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  dense: { padding: space.md },
  compact: { flexGrow: 0, padding: space.md },
  iconCircle: {
    width: 72,
    height: 72,
    marginBottom: space.sm,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
  },
  smallIconCircle: { width: space.xxl, height: space.xxl, marginBottom: 0 },
  text: { alignSelf: 'stretch' },
  action: { marginTop: space.sm, maxWidth: '100%' },
}));
