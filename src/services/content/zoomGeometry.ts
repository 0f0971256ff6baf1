import type { Size } from '@/models/content';

export const MAX_ZOOM_SCALE = 5;

/** Relative to the centre of the viewport. */
export interface Offset {
  x: number;
  y: number;
}

/** A scale about the image's centre, followed by a translation. */
export interface ZoomTransform extends Offset {
  scale: number;
}

/** The largest size of `aspectRatio` that fits in `viewport`. */
export function computeFittedSize(aspectRatio: number, viewport: Size): Size {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Multiplies the scale by `factor`, within its limits, keeping the point under `focus` still. */
export function scaleAboutFocus(zoom: ZoomTransform, factor: number, focus: Offset): ZoomTransform {
  'worklet';
  const scale = Math.min(MAX_ZOOM_SCALE, Math.max(1, zoom.scale * factor));
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: focus.x - (focus.x - zoom.x) * ratio,
    y: focus.y - (focus.y - zoom.y) * ratio,
  };
}

/** Centres the image on an axis where it fits the viewport, and leaves no gap on any other. */
export function clampTranslation(zoom: ZoomTransform, image: Size, viewport: Size): ZoomTransform {
  'worklet';
  const maxX = Math.max(0, (image.width * zoom.scale - viewport.width) / 2);
  const maxY = Math.max(0, (image.height * zoom.scale - viewport.height) / 2);
  return {
    scale: zoom.scale,
    x: Math.min(maxX, Math.max(-maxX, zoom.x)),
    y: Math.min(maxY, Math.max(-maxY, zoom.y)),
  };
}
