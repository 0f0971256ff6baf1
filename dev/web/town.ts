import { generateTown } from '../town';
import { previewConfig } from './previewConfig';

/** The scenery of the map and the camera; null if the configuration turns it off. */
export const town = previewConfig.hasScenery ? generateTown(previewConfig.townCenter) : null;
