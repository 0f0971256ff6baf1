import type { Vector } from './plane';
import { SQUARE_NAME } from './plan';
import type { LandmarkId } from './types';

interface PlanLandmark {
  id: LandmarkId;
  name: string;
  streetName: string;
  /** The landmark is the building whose front is nearest to this point. */
  position: Vector;
  heightM: number;
}

function createLandmark(
  id: LandmarkId,
  name: string,
  streetName: string,
  position: Vector,
  heightM: number,
): PlanLandmark {
  return { id, name, streetName, position, heightM };
}

export const LANDMARKS = [
  createLandmark('townHall', 'Town Hall', SQUARE_NAME, [0, 60], 22),
  createLandmark('bakery', 'Corner Bakery', SQUARE_NAME, [67, -26], 12),
  createLandmark('cinema', 'Regal Cinema', SQUARE_NAME, [-78, 34], 16),
  createLandmark('school', 'Northgate School', 'Northgate', [62, 196], 14),
  createLandmark('ferryHouse', 'Ferry House', 'Ferry Quay', [190, -219], 10),
  createLandmark('bandstand', 'Bandstand', 'Long Walk', [244, 336], 6),
  createLandmark('chapel', 'Overwater Chapel', 'Chapel Road', [-101, -615], 18),
  createLandmark('tramDepot', 'Tram Depot', 'Depot Road', [-455, 590], 11),
  createLandmark('mill', 'Alder Mill', 'Mill Lane', [1500, -70], 15),
  createLandmark('inn', 'The Plough Inn', 'The Street', [2835, 795], 9),
];
