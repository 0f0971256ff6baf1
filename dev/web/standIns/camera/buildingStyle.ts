import type { LandmarkId } from '../../../town';
import { createRandomGenerator } from '../../../town/random';
import type { Building } from '../../townPlan';

export interface BuildingStyle {
  wallColor: string;
  roofColor: string;
  /** Doors, shutters, shop fronts and awnings. */
  paintColor: string;
  gable: 'none' | 'pointed' | 'stepped';
  hasShutters: boolean;
  hasShop: boolean;
  hasAwning: boolean;
}

export const TRIM_COLOR = '#FAF3E4';

const WALL_COLORS = ['#E9C78B', '#B9654B', '#F0E2C8', '#A9BBA5', '#DE9F7F', '#A4B9C9', '#D6B48C'];
const ROOF_COLORS = ['#A5553C', '#5B6270', '#8C4A3A', '#6E6A6B'];
const PAINT_COLORS = ['#2F5D50', '#8A3033', '#2E4A6B', '#4A3B35'];
const GABLES = ['none', 'none', 'pointed', 'stepped'] as const;
const MIN_SHOP_BUILDING_HEIGHT_M = 11;

const LANDMARK_STYLES: Partial<Record<LandmarkId, Partial<BuildingStyle>>> = {
  townHall: { wallColor: '#DDBF8A', roofColor: '#5B6270', paintColor: '#4A3B35' },
  bakery: { wallColor: '#F2D27C', paintColor: '#2F5D50', hasShop: true, hasAwning: true },
  cinema: { wallColor: '#F0E2C8', paintColor: '#9B2C32', hasShop: true, hasAwning: false },
  chapel: { wallColor: '#CFC6B4', gable: 'pointed' },
};

/** The same style for the same building on every call. */
export function pickBuildingStyle({ index, heightM, landmark }: Building): BuildingStyle {
  const random = createRandomGenerator((index + 1) * 104_729);
  const pickItem = <Item>(items: readonly Item[]) =>
    items[Math.floor(random(0, items.length))] as Item;

  const style: BuildingStyle = {
    // Neighbours have consecutive indexes, and so never the same colour.
    wallColor: WALL_COLORS[index % WALL_COLORS.length] as string,
    roofColor: pickItem(ROOF_COLORS),
    paintColor: pickItem(PAINT_COLORS),
    gable: pickItem(GABLES),
    hasShutters: random(0, 1) < 0.35,
    hasShop: heightM >= MIN_SHOP_BUILDING_HEIGHT_M,
    hasAwning: random(0, 1) < 0.5,
  };
  if (!landmark) return style;
  const landmarkStyle = LANDMARK_STYLES[landmark.id];
  return { ...style, gable: 'none', hasShutters: false, hasShop: false, ...landmarkStyle };
}
