import { View } from 'react-native';

import { AppText, Icon, Touchable, type IconName } from '@/components/common';
import { radii, space } from '@/constants/theme';
import type { FileSource } from '@/hooks/editor/useMediaSources';
import { defineStyles } from '@/hooks/usePalette';

export type MediaSource = FileSource | 'text';

const BUTTONS: { source: MediaSource; icon: IconName; label: string; name: string }[] = [
  { source: 'library', icon: 'images', label: 'Library', name: 'Add photo or video from library' },
  { source: 'cameraPhoto', icon: 'camera', label: 'Photo', name: 'Take photo' },
  { source: 'cameraVideo', icon: 'videocam', label: 'Video', name: 'Take video' },
  { source: 'recorder', icon: 'mic', label: 'Record', name: 'Record audio' },
  { source: 'audioFile', icon: 'musical-notes', label: 'Audio file', name: 'Add audio file' },
  { source: 'text', icon: 'document-text', label: 'Text', name: 'Add text' },
];

interface AddMediaButtonsProps {
  isDisabled: boolean;
  onSelect: (source: MediaSource) => void;
}

/** Inline and not in a sheet, because iOS cannot open a picker while a modal is being dismissed. */
export function AddMediaButtons({ isDisabled, onSelect }: AddMediaButtonsProps) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {BUTTONS.map(({ source, icon, label, name }) => (
        <Touchable
          key={source}
          aria-label={name}
          disabled={isDisabled}
          onPress={() => onSelect(source)}
          style={styles.button}
        >
          <Icon name={icon} size={22} color="accentText" />
          <AppText variant="captionStrong" isCentered>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm + space.xs,
    borderRadius: radii.field,
    backgroundColor: colors.control,
  },
}));
