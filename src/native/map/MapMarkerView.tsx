import { Marker, ViewAnnotation, type ViewAnnotationRef } from '@maplibre/maplibre-react-native';
import { toLngLat } from '@thenabouts/domain';
import { useEffect, useRef } from 'react';
import { View, type NativeSyntheticEvent } from 'react-native';

import type { MapMarker } from '@/models/map';

import { wrapLngLat } from './wrapLngLat';

const PRESS_ACTIONS = [{ name: 'activate' }];

export function MapMarkerView({ marker, zIndex }: { marker: MapMarker; zIndex: number }) {
  const { id, coordinates, anchor, element, accessibilityLabel, onPress, onDragEnd } = marker;
  const annotationRef = useRef<ViewAnnotationRef>(null);
  const hasLayoutRef = useRef(false);

  // Android draws a `ViewAnnotation` from a bitmap of its content, which needs a non-zero size.
  useEffect(() => {
    if (hasLayoutRef.current) annotationRef.current?.refresh();
  }, [element]);

  const commonProps = {
    id,
    anchor,
    lngLat: toLngLat(coordinates),
    style: { zIndex },
    onPress: (event: NativeSyntheticEvent<unknown>) => {
      // The event would bubble to the map's `onPress`.
      event.stopPropagation();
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
      onLayout={() => {
        hasLayoutRef.current = true;
        annotationRef.current?.refresh();
      }}
    >
      {element}
    </View>
  );

  if (!onDragEnd) return <Marker {...commonProps}>{content}</Marker>;
  return (
    <ViewAnnotation
      {...commonProps}
      ref={annotationRef}
      draggable
      onDragEnd={({ nativeEvent }) => onDragEnd(wrapLngLat(nativeEvent.lngLat))}
    >
      {content}
    </ViewAnnotation>
  );
}
