import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

import { space } from '@/constants/theme';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import type { PanelContent } from '@/models/content';

import { ItemPage } from './ItemPage';
import { IsPageVisibleContext } from './ItemState';
import { PageTabs } from './PageTabs';

const SWIPE_SLOP = 12;

/**
 * A late frame can have a timestamp before the animation's start. Without the clamp, that negative
 * `time` moves the offset out of bounds, and the carousel then settles on its first or last page.
 */
function easeOutCubic(time: number): number {
  'worklet';
  return 1 - (1 - Math.max(0, time)) ** 3;
}
const PAGE_ANIMATION = { type: 'timing', duration: 300, easing: easeOutCubic } as const;

/** Leaves two fingers to the pinch, and a vertical drag to scrolling. */
function configureSwipe(gesture: CarouselPanGesture) {
  gesture
    .maxPointers(1)
    .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
    .failOffsetY([-2 * SWIPE_SLOP, 2 * SWIPE_SLOP]);
}

interface ItemCarouselProps {
  content: PanelContent;
  isOverCamera: boolean;
  isHidden: boolean;
}

/** One swipeable page for each item, of which one at most plays. */
export function ItemCarousel({ content, isOverCamera, isHidden }: ItemCarouselProps) {
  const { media } = content;
  const carousel = useRef<CarouselRef>(null);
  const progress = useSharedValue(0);
  const [pageSize, handleLayout] = useMeasuredSize();
  const [activeIndex, setActiveIndex] = useState(0);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  const [playbackIndex, setPlaybackIndex] = useState<number | null>(null);

  useAnimatedReaction(
    () => Math.round(progress.get()),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setActiveIndex, index);
    },
  );

  if (zoomedIndex !== null && zoomedIndex !== activeIndex) setZoomedIndex(null);
  if (playbackIndex !== null) {
    // A recording goes on while the user looks at other pages; a video does not.
    const isVideoOffPage = media[playbackIndex]?.kind === 'video' && playbackIndex !== activeIndex;
    if (isHidden || isVideoOffPage) setPlaybackIndex(null);
  }

  function renderPage(index: number) {
    const item = media[index];
    if (!item) return null;
    return (
      <ItemPage
        content={content}
        item={item}
        isOverCamera={isOverCamera}
        // Sound and video can be large, so they load only once their page is shown.
        shouldLoad={
          item.kind === 'image'
            ? Math.abs(index - activeIndex) <= (isHidden ? 0 : 1)
            : index === activeIndex && !isHidden
        }
        zoomState={{
          isZoomed: zoomedIndex === index,
          onZoomedChange: (isZoomed) => setZoomedIndex(isZoomed ? index : null),
        }}
        hasPlaybackFocus={playbackIndex === index}
        onRequestPlaybackFocus={() => setPlaybackIndex(index)}
      />
    );
  }

  return (
    <View style={styles.container}>
      <View testID="content-pages" style={styles.stage} onLayout={handleLayout}>
        {pageSize && (
          <Carousel
            ref={carousel}
            // Ids, since new item objects from a reload would undo a swipe that is in progress.
            data={media.map(({ id }) => id)}
            loop={false}
            overscrollEnabled={false}
            scrollEnabled={media.length > 1 && zoomedIndex === null}
            snapMode="nearest"
            snapMomentum={0.2}
            animation={PAGE_ANIMATION}
            progress={progress}
            onConfigurePanGesture={configureSwipe}
            style={{ position: 'absolute', ...pageSize }}
            renderItem={({ index }) => (
              <IsPageVisibleContext value={index === activeIndex && !isHidden}>
                <View style={styles.page}>{renderPage(index)}</View>
              </IsPageVisibleContext>
            )}
          />
        )}
      </View>
      {media.length > 1 && (
        <PageTabs
          items={media}
          activeIndex={activeIndex}
          progress={progress}
          onSelect={(index) => carousel.current?.scrollTo({ index })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: space.sm },
  // The margin and the padding cancel out, and leave a gap between two pages during a swipe.
  stage: { flex: 1, marginHorizontal: -space.sm },
  page: { flex: 1, paddingHorizontal: space.sm },
});
