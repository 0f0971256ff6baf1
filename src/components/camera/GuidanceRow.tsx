import { View } from 'react-native';

import { AppText, Icon, type IconName } from '@/components/common';
import { radii, space } from '@/constants/theme';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { defineStyles } from '@/hooks/usePalette';

export interface GuidanceRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  detailLineCount?: number;
}

export function GuidanceRow({ icon, title, detail, detailLineCount }: GuidanceRowProps) {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  return (
    <View accessible style={styles.row}>
      <View style={!isShortScreen && styles.iconCircle}>
        <Icon name={icon} size={26} />
      </View>
      <View style={styles.text}>
        <AppText variant={isShortScreen ? 'subheading' : 'heading'}>{title}</AppText>
        {detail ? (
          <AppText variant="detail" color="textSecondary" numberOfLines={detailLineCount}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm + space.xs },
  iconCircle: {
    width: space.xxl,
    height: space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.control,
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
}));
