// The fixed part of the town: main streets, districts and names. Lines are straight on the plan;
// projection.ts bends them.
import { closeRing, createOval, type Vector } from './plane';
import type { AreaKind, PlaceKind, StreetClass } from './types';

export interface PlanStreet {
  name: string;
  streetClass: StreetClass;
  line: readonly Vector[];
  isBridge?: boolean;
}

export interface PlanArea {
  kind: AreaKind;
  polygon: readonly Vector[];
}

export const TOWN_NAME = 'Alderwick';
export const RIVER_NAME = 'River Alder';
export const SQUARE_NAME = 'Market Square';

const square = { sw: [-70, -42], se: [62, -42], ne: [58, 54], nw: [-72, 54] } as const;
const wall = {
  e: [350, -60],
  ne: [290, 210],
  n: [80, 330],
  nw: [-210, 280],
  w: [-340, 80],
} as const;
const edge = {
  e: [900, 20],
  ne: [700, 520],
  n: [170, 820],
  nw: [-520, 680],
  w: [-860, 220],
} as const;
const park = { e: [536, 396], n: [134, 624] } as const;
const south = { w: [-620, -700], mid: [-130, -850], e: [380, -790], farE: [700, -600] } as const;
const hamlet = { west: [2650, 700], cross: [2850, 790], east: [3060, 850] } as const;
const millFork: Vector = [1480, 60];

const northQuay = (x: number): Vector => [x, -225];
const southQuay = (x: number): Vector => [x, -325];

function createStreet(name: string, streetClass: StreetClass, ...line: Vector[]): PlanStreet {
  return { name, streetClass, line };
}

function createBridge(name: string, streetClass: StreetClass, x: number): PlanStreet {
  return { ...createStreet(name, streetClass, northQuay(x), southQuay(x)), isBridge: true };
}

const squarePolygon = [square.sw, square.se, square.ne, square.nw];
const pondCenter: Vector = [290, 420];

/** Streets that have detached houses on both sides and belong to no district. */
export const VILLAGE_STREETS = [
  createStreet('The Street', 'secondary', hamlet.west, hamlet.cross, hamlet.east),
  createStreet('Pound Lane', 'residential', hamlet.cross, [2790, 990]),
  createStreet('Well Lane', 'residential', hamlet.cross, [2920, 620]),
  createStreet('Mill Lane', 'residential', millFork, [1490, -90]),
];

export const MAIN_STREETS = [
  createStreet(SQUARE_NAME, 'residential', ...closeRing(squarePolygon)),
  createStreet(SQUARE_NAME, 'footway', square.sw, [0, 0], square.ne),
  createStreet(SQUARE_NAME, 'footway', square.se, [0, 0], square.nw),
  createStreet('High Street', 'secondary', square.se, wall.e),
  createStreet('Northgate', 'secondary', square.ne, wall.n),
  createStreet('Westgate', 'secondary', square.nw, wall.w),
  createStreet('Bridge Street', 'secondary', square.sw, northQuay(-80)),
  createStreet('East Wall', 'primary', northQuay(310), wall.e, wall.ne),
  createStreet('Castle Parade', 'primary', wall.ne, wall.n, wall.nw),
  createStreet('West Wall', 'primary', wall.nw, wall.w),
  createStreet('Watergate', 'secondary', wall.w, northQuay(-320)),
  createStreet('Ferry Quay', 'secondary', northQuay(-320), northQuay(310)),
  createStreet('Tanners Wharf', 'residential', northQuay(-880), northQuay(-320)),
  createStreet('Timber Wharf', 'residential', northQuay(310), northQuay(860)),
  createStreet('South Bank', 'residential', southQuay(-700), southQuay(740)),
  createBridge('Old Bridge', 'secondary', -80),
  createBridge('Victoria Bridge', 'primary', 310),
  createBridge('Halfpenny Bridge', 'pedestrian', -480),
  createStreet('Chapel Road', 'secondary', southQuay(-80), south.mid),
  createStreet('Downs Road', 'secondary', south.mid, [-420, -1700], [-300, -4200]),
  createStreet('Coast Road', 'primary', southQuay(310), south.e, [900, -1900], [1500, -4200]),
  createStreet('Common Side', 'residential', south.w, south.mid, south.e, south.farE),
  createStreet('Combe Road', 'primary', wall.e, edge.e, millFork, [2100, 330], hamlet.west),
  createStreet('Upper Combe Road', 'secondary', hamlet.east, [4400, 1100]),
  createStreet('Park Road', 'secondary', wall.ne, edge.ne),
  createStreet('Drovers Way', 'residential', edge.ne, [1400, 1050], [2200, 1200], [2790, 990]),
  createStreet('Beacon Hill', 'secondary', wall.n, edge.n, [120, 1900], [600, 4200]),
  createStreet('Depot Road', 'secondary', wall.nw, edge.nw),
  createStreet('Quarry Road', 'residential', edge.nw, [-1300, 1400], [-2900, 3400]),
  createStreet('Abbey Road', 'primary', wall.w, edge.w, [-2000, 420], [-4400, 1200]),
  createStreet('Boundary Road', 'residential', edge.w, edge.nw, edge.n, edge.ne, edge.e),
  createStreet('Park Terrace', 'residential', park.n, park.e),
  createStreet('Pond Walk', 'footway', ...closeRing(createOval(pondCenter, [98, 66], 0.06))),
  createStreet('Bandstand Walk', 'footway', wall.ne, [262, 300], [284, 364]),
  createStreet('Lime Walk', 'footway', wall.n, [150, 385], [204, 404]),
  createStreet('Rose Walk', 'footway', park.n, [190, 520], [236, 462]),
  createStreet('Cedar Walk', 'footway', park.e, [450, 388], [378, 410]),
  createStreet('Long Walk', 'footway', [190, 520], [150, 385], [262, 300], [450, 388]),
  ...VILLAGE_STREETS,
];

/** Convex and counter-clockwise; blocks.ts divides each one. */
export const DISTRICTS: PlanArea[] = [
  ...[
    [square.sw, square.nw, wall.w, northQuay(-320), northQuay(-80)],
    [square.nw, square.ne, wall.n, wall.nw, wall.w],
    [square.se, wall.e, wall.ne, wall.n, square.ne],
    [square.sw, northQuay(-80), northQuay(310), wall.e, square.se],
    [southQuay(310), southQuay(-80), south.mid, south.e],
  ].map((polygon) => ({ kind: 'oldTown' as const, polygon })),
  ...[
    [northQuay(310), northQuay(860), edge.e, wall.e],
    [wall.e, edge.e, edge.ne, wall.ne],
    [park.e, edge.ne, edge.n, park.n],
    [wall.n, edge.n, edge.nw, wall.nw],
    [wall.nw, edge.nw, edge.w, wall.w],
    [wall.w, edge.w, northQuay(-880), northQuay(-320)],
    [southQuay(-80), southQuay(-700), south.w, south.mid],
    [southQuay(740), southQuay(310), south.e, south.farE],
  ].map((polygon) => ({ kind: 'residential' as const, polygon })),
];

export const OPEN_AREAS: PlanArea[] = [
  { kind: 'square', polygon: squarePolygon },
  { kind: 'park', polygon: [southQuay(-880), southQuay(860), northQuay(860), northQuay(-880)] },
  { kind: 'park', polygon: [wall.ne, park.e, park.n, wall.n] },
  { kind: 'wood', polygon: createOval([140, 480], [20, 62], 0.12) },
  { kind: 'wood', polygon: createOval([335, 295], [36, 24], 0.15) },
  { kind: 'water', polygon: createOval(pondCenter, [68, 40], 0.12) },
];

export const TREE_ROWS: Vector[][] = [
  [
    [-52, -33],
    [-16, -33],
  ],
  [
    [24, -33],
    [44, -33],
  ],
  [
    [-60, -235],
    [290, -235],
  ],
  [
    [-460, -235],
    [-100, -235],
  ],
];

export const BANDSTAND_FOOTPRINT = createOval([244, 336], [8, 8], 0).filter(
  (_, index) => index % 5 === 0,
);

export const PLACES: { name: string; kind: PlaceKind; position: Vector }[] = [
  { name: TOWN_NAME, kind: 'town', position: [0, 130] },
  { name: 'Nether Combe', kind: 'hamlet', position: [2900, 900] },
  { name: SQUARE_NAME, kind: 'square', position: [-4, -14] },
  { name: 'Jubilee Park', kind: 'park', position: [215, 372] },
  { name: 'Old Town', kind: 'quarter', position: [-90, 190] },
  { name: 'Abbeyfields', kind: 'quarter', position: [-600, 0] },
  { name: 'Beacon', kind: 'quarter', position: [-130, 540] },
  { name: 'Eastmoor', kind: 'quarter', position: [590, 170] },
  { name: 'Overwater', kind: 'quarter', position: [90, -560] },
];
