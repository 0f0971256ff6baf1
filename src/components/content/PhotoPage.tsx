import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { AppText, BlurPanel } from '@/components/common';
import { space } from '@/constants/theme';
import { useDecodedImage } from '@/hooks/content/useDecodedImage';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import type { ZoomState } from '@/hooks/content/useZoomGesture';

import { ItemFailure, ItemLoading } from './ItemState';
import { PhotoCard } from './PhotoCard';
import { TrackSlider } from './TrackSlider';

interface PhotoPageProps {
  url: string;
  label: string;
  hasThenAndNow: boolean;
  zoomState: ZoomState;
}

export function PhotoPage({ url, label, hasThenAndNow, zoomState }: PhotoPageProps) {
  const { data: image, isError, refetch } = useDecodedImage(url);
  const [viewport, handleLayout] = useMeasuredSize();
  const [committedTransparency, setCommittedTransparency] = useState(0);
  const transparency = useSharedValue(0);

  if (isError) return <ItemFailure kind="image" onRetry={() => void refetch()} />;
  if (!image) return <ItemLoading kind="image" />;
  return (
    <View style={styles.page}>
      <View style={styles.page} onLayout={handleLayout}>
        {viewport && (
          <PhotoCard
            image={image}
            label={label}
            viewport={viewport}
            transparency={transparency}
            zoomState={zoomState}
          />
        )}
      </View>
      {hasThenAndNow && (
        <BlurPanel style={styles.sliderBar}>
          <AppText variant="detailStrong" color="accentText" aria-hidden>
            Then
          </AppText>
          <TrackSlider
            label="Then and now"
            value={committedTransparency}
            valueText={`Old photo ${Math.round((1 - committedTransparency) * 100)}% visible`}
            thumbValue={transparency}
            onCommit={setCommittedTransparency}
          />
          <AppText variant="detailStrong" aria-hidden>
            Now
          </AppText>
        </BlurPanel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.sm },
  sliderBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
});
