export type OsmTags = Partial<Record<string, string>>;

interface OsmEntity {
  id: number;
  tags?: OsmTags;
}

export interface OsmNode extends OsmEntity {
  type: 'node';
  lat: number;
  lon: number;
}

export interface OsmWay extends OsmEntity {
  type: 'way';
  refs: number[];
}

export interface OsmRelation extends OsmEntity {
  type: 'relation';
  members: { type: OsmElement['type']; ref: number; role: string }[];
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

/** Yields batches that include every element of `type`. They may hold other elements too. */
export type OsmSource = (
  type: OsmElement['type'],
) => AsyncIterable<OsmElement[]> | Iterable<OsmElement[]>;

/** The extract cannot be imported. The message completes the sentence "The file …". */
export class InvalidExtractError extends Error {}
