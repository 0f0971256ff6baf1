import type { Coordinates } from '@thenabouts/domain';

import type { Dependencies } from '../../backend/src/dependencies';
import { DEFAULT_TOWN_CENTER } from '../town';
import type { DevSettings } from './devSettings';

export function seedEmptyDatabase(
  _dependencies: Dependencies,
  { seedCoordinates = DEFAULT_TOWN_CENTER }: DevSettings,
): Promise<Coordinates> {
  return Promise.resolve(seedCoordinates);
}
