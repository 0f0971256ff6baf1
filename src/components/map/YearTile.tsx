import { View } from 'react-native';

import { AppText, Icon } from '@/components/common';
import { radii, space } from '@/constants/theme';
import { defineStyles } from '@/hooks/usePalette';

/** Stands where other lists have a thumbnail: a memory's pictures are revealed only at its spot. */
export function YearTile({ eraYear }: { eraYear: number | null }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      {eraYear ? (
        <AppText variant="detailStrong" color="accentText" allowFontScaling={false}>
          {eraYear}
        </AppText>
      ) : (
        <Icon name="hourglass-outline" color="accentText" />
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  tile: {
    width: space.xxl,
    height: space.xxl,
    borderRadius: radii.field,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
  },
}));
