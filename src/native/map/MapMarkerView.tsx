import { Marker, ViewAnnotation, type ViewAnnotationRef } from '@maplibre/maplibre-react-native';
import { toLngLat } from '@thenabouts/domain';
import { memo, useEffect, useRef, useState } from 'react';
import { Platform, View, type NativeSyntheticEvent } from 'react-native';

import type { MapMarker } from '@/models/map';

import { wrapLngLat } from './wrapLngLat';

const PRESS_ACTIONS = [{ name: 'activate' }];

interface MapMarkerViewProps {
  marker: MapMarker;
  zIndex: number;
}

export const MapMarkerView = memo(function MapMarkerView({ marker, zIndex }: MapMarkerViewProps) {
  const { id, coordinates, anchor, element, accessibilityLabel, onPress, onDragEnd } = marker;
  const annotationRef = useRef<ViewAnnotationRef>(null);
  const [hasSize, setHasSize] = useState(false);
  // iOS selects a pressed annotation, and reports a later deselection, as by a change of its size
  // or order, as a press on the map. Remounting it right after the press deselects it silently.
  const [mountKey, setMountKey] = useState(0);

  // Android draws a `ViewAnnotation` from a bitmap of its content. `refresh` throws for a size of
  // zero, and within one frame it would run before the content is updated.
  useEffect(() => {
    if (!hasSize) return;
    const frameId = requestAnimationFrame(() => annotationRef.current?.refresh());
    return () => cancelAnimationFrame(frameId);
  }, [element, hasSize]);

  const commonProps = {
    id,
    anchor,
    lngLat: toLngLat(coordinates),
    style: { zIndex },
    onPress: (event: NativeSyntheticEvent<unknown>) => {
      // The event would bubble to the map's `onPress`.
      event.stopPropagation();
      if (Platform.OS === 'ios') setMountKey(mountKey + 1);
      onPress?.();
    },
  };
  const content = (
    <View
      collapsable={false}
      accessible
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      accessibilityActions={onPress && PRESS_ACTIONS}
      onAccessibilityAction={onPress}
      onLayout={onDragEnd && (({ nativeEvent }) => setHasSize(nativeEvent.layout.height > 0))}
    >
      {element}
    </View>
  );

  if (!onDragEnd)
    return (
      <Marker key={mountKey} {...commonProps}>
        {content}
      </Marker>
    );
  return (
    <ViewAnnotation
      key={mountKey}
      {...commonProps}
      ref={annotationRef}
      draggable
      onDragEnd={({ nativeEvent }) => onDragEnd(wrapLngLat(nativeEvent.lngLat))}
    >
      {content}
    </ViewAnnotation>
  );
});
