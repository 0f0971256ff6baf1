import type { Database } from '../database/database';

export interface GeoData {
  database: Database;
}

export function createGeoData(database: Database): GeoData {
  return { database };
}
