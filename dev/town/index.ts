export { DEFAULT_TOWN_CENTER, generateTown } from './generateTown';
export { createTownMapStyle } from './mapStyle';
export type { Landmark, LandmarkId, Town } from './types';
