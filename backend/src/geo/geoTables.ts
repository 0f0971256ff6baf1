export interface GeoTables {
  streetEdges: { id: number };
}
