import type { Coordinates } from '@thenabouts/domain';
import type { Geometry } from 'geojson';
import type { ReactElement } from 'react';

export type ColorScheme = 'light' | 'dark';

export type MapViewport =
  | { center: Coordinates; /** Omitted: keep the current zoom. */ zoom?: number }
  | { bounds: [west: number, south: number, east: number, north: number] };

export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  /** The point of `element` that sits on `coordinates`. */
  anchor: 'center' | 'bottom';
  /** Presentation only; the map view handles touches and accessibility. */
  element: ReactElement;
  accessibilityLabel: string;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (coordinates: Coordinates) => void;
}

/** The part of the MapLibre style specification that the app uses. Lines have round joins and caps. */
export type MapOverlayLayer = { id: string } & (
  | {
      type: 'line';
      paint: { 'line-color': string; 'line-width': number; 'line-dasharray'?: number[] };
    }
  | { type: 'fill'; paint: { 'fill-color': string; 'fill-opacity': number } }
  | {
      type: 'circle';
      paint: { 'circle-color': string; 'circle-radius': number; 'circle-opacity'?: number };
    }
);

export interface MapOverlay {
  id: string;
  /** Null draws nothing and keeps the overlay's position in the drawing order. */
  geometry: Geometry | null;
  layers: MapOverlayLayer[];
}

/** A map that fills its parent. North stays up and the map does not tilt. */
export interface MapViewProps {
  colorScheme: ColorScheme;
  /** The map starts here, and animates whenever it receives a new object. */
  viewport: MapViewport;
  /**
   * Heights that panels cover. A viewport is fitted between them, and the attribution is drawn
   * above the lower one. A change of insets alone does not move the map.
   */
  insets?: MapInsets;
  /** Later markers are drawn over earlier ones. */
  markers: MapMarker[];
  /** Later overlays are drawn over earlier ones, all of them under the markers. */
  overlays?: MapOverlay[];
  /** False turns panning and zooming off. Defaults to true. */
  isInteractive?: boolean;
  /** A tap on the map outside every marker. */
  onPress?: (coordinates: Coordinates) => void;
  /** A movement ended, whether by a gesture or by a new `viewport`. */
  onMoveEnd?: (event: { zoom: number; isUserGesture: boolean }) => void;
}
