import { measureLength, type Segment } from '../../../town/plane';

export const HAZE_COLOR = '#E9ECE6';
const SHADE_COLOR = '#3C4466';
const HAZE_DISTANCE_M = 900;
/** Horizontal unit vector toward an afternoon sun. */
const SUN_DIRECTION = { x: -0.6, y: -0.8 };

/** Both colours and the result have the form `#RRGGBB`. */
export function mixColors(from: string, to: string, fraction: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color: string) => parseInt(color.slice(offset, offset + 2), 16);
    const value = readChannel(from) * (1 - fraction) + readChannel(to) * fraction;
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function applyHaze(color: string, distanceM: number): string {
  return mixColors(color, HAZE_COLOR, 1 - Math.exp(-distanceM / HAZE_DISTANCE_M));
}

/** Darkens `color` by how far the right-hand side of `wall` faces away from the sun. */
export function applyShade(color: string, wall: Segment): string {
  const [[startX, startY], [endX, endY]] = wall;
  const sunCosine =
    ((endY - startY) * SUN_DIRECTION.x - (endX - startX) * SUN_DIRECTION.y) / measureLength(wall);
  return mixColors(color, SHADE_COLOR, 0.13 * (1 - sunCosine));
}
