/** The street edges that cross one tile of `tileGrid.ts`. */
export interface StreetTileTable {
  id: number;
  /** JSON in the format of `streetEdge.ts`. */
  edges: string;
}

/** One spelling of one name of a street or place. */
export interface PlaceNameTable {
  label: string;
  lat: number;
  lng: number;
  /** Orders equally good matches, lowest first. */
  rank: number;
  /** Whether the name is a translation, or an alternative or former name. */
  isAlias: boolean;
  /** The name's search words, joined by spaces. */
  words: string;
  /** `words` without its spaces, then a space, then the words of the district and settlement. */
  searchText: string;
}

export interface GeoTables {
  streetTiles: StreetTileTable;
  placeNames: PlaceNameTable;
}
