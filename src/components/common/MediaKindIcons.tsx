import { MEDIA_KIND_NOUNS, type MediaKind } from '@thenabouts/domain';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

export const MEDIA_KIND_ICONS: Record<MediaKind, IconName> = {
  image: 'image',
  audio: 'mic',
  video: 'videocam',
  text: 'document-text',
};

export function MediaKindIcons({ kinds }: { kinds: readonly MediaKind[] }) {
  return (
    <View
      role="img"
      accessible
      aria-label={kinds.map((kind) => MEDIA_KIND_NOUNS[kind]).join(', ')}
      style={styles.row}
    >
      {kinds.map((kind) => (
        <Icon key={kind} name={MEDIA_KIND_ICONS[kind]} size={15} color="textSecondary" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
});
