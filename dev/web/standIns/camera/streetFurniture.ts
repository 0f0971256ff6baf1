import {
  computeMeanPoint,
  listEdges,
  measureLength,
  offsetPoint,
  type Segment,
  type Vector,
} from '../../../town/plane';
import { createRandomGenerator } from '../../../town/random';
import { toPolarPoint, type TownPlan } from '../../townPlan';
import { drawAwning } from './facade';
import type { Shape } from './scene';
import { createBillboard, createWall } from './Surface';

const IRON_COLOR = '#2C3435';
const WOOD_COLOR = '#6F5340';
const FOLIAGE_COLORS = ['#3F6B43', '#56844B', '#74A058', '#98BB6C'];
const PRODUCE_COLORS = ['#D9552F', '#7BA04A', '#F0B23E', '#9A3B55'];
const FESTIVE_COLORS = ['#C8473F', '#F2B84B', '#3F7FA6', '#4E8B62'];

// Around the market square's centre, clear of the sight lines to its landmarks.
const LAMP_POSITIONS = [5, 50, 105, 150, 195, 240, 290, 328].map((bearingDeg) =>
  toPolarPoint(bearingDeg, 19),
);
const STALL_POSITIONS = [31, 68, 84, 134, 172, 216, 262, 318, 346].map((bearingDeg, index) =>
  toPolarPoint(bearingDeg, 27 + 4 * (index % 3)),
);

export interface Furniture {
  position: Vector;
  createShapes: (viewpoint: Vector) => Shape[];
}

function getFestiveColor(index: number): string {
  return FESTIVE_COLORS[index % FESTIVE_COLORS.length] as string;
}

function createTree({ position, heightM }: TownPlan['trees'][number], index: number): Furniture {
  const createShapes = (viewpoint: Vector) => {
    const random = createRandomGenerator((index + 1) * 7919);
    const tree = createBillboard(position, viewpoint);
    const crownRadiusM = 0.3 * heightM;
    tree.addPanel(WOOD_COLOR, [0, 0], 0.5, 0.6 * heightM, 0.25);
    FOLIAGE_COLORS.forEach((color, layerIndex) => {
      const spreadM = crownRadiusM * (0.62 - 0.08 * layerIndex);
      const clumpCount = 7 - layerIndex;
      for (let clumpIndex = 0; clumpIndex < clumpCount; clumpIndex++) {
        const angleRad = (2 * Math.PI * (clumpIndex + random(0, 0.7))) / clumpCount;
        const alongM = spreadM * Math.cos(angleRad) - 0.15 * layerIndex;
        const upM = 0.66 * heightM + spreadM * Math.sin(angleRad) + 0.3 * layerIndex;
        const radiusM = crownRadiusM * random(0.85, 1.1) * (0.64 - 0.14 * layerIndex);
        tree.addEllipse(color, [alongM, upM], radiusM, 0.9);
      }
    });
    return tree.shapes;
  };
  return { position, createShapes };
}

function createLamp(position: Vector): Furniture {
  const createShapes = (viewpoint: Vector) => {
    const lamp = createBillboard(position, viewpoint);
    lamp.addPanel(IRON_COLOR, [0, 0], 0.3, 0.9, 0.14);
    lamp.addPanel(IRON_COLOR, [0, 0], 0.11, 4.1, 0.07);
    lamp.addPanel(IRON_COLOR, [0, 3.8], 0.55, 0.04);
    lamp.addPanel(IRON_COLOR, [0, 4.05], 0.26, 0.6, 0.5);
    lamp.addPanel('#FBE7B4', [0, 4.12], 0.2, 0.48, 0.4);
    lamp.addPanel(IRON_COLOR, [0, 4.64], 0.6, 0.3, 0.04);
    return lamp.shapes;
  };
  return { position, createShapes };
}

function createBunting(span: Segment): Furniture {
  const createShapes = () => {
    const bunting = createWall(span, 0);
    const getHeightM = (alongM: number) =>
      3.8 - 0.4 * Math.sin((Math.PI * alongM) / bunting.widthM);
    bunting.listBayMiddles(0.42).forEach((middleM, index) => {
      const [leftM, rightM] = [middleM - 0.22, middleM + 0.22];
      bunting.addPolygon(getFestiveColor(index), [
        [leftM, getHeightM(leftM)],
        [rightM, getHeightM(rightM)],
        [middleM + 0.12, getHeightM(middleM) - 0.03],
        [middleM, getHeightM(middleM) - 0.32],
        [middleM - 0.12, getHeightM(middleM) - 0.03],
      ]);
    });
    return bunting.shapes;
  };
  return { position: computeMeanPoint(span), createShapes };
}

function createStall(position: Vector, stallIndex: number): Furniture {
  const createShapes = (viewpoint: Vector) => {
    const sightLine: Segment = [position, viewpoint];
    const base: Segment = [offsetPoint(sightLine, 0, -1.8), offsetPoint(sightLine, 0, 1.8)];
    const stall = createWall(base, measureLength(sightLine));
    for (const postM of [0.15, 3.45]) stall.addPanel(WOOD_COLOR, [postM, 0], 0.08, 2.6);
    PRODUCE_COLORS.forEach((color, index) =>
      stall.addEllipse(color, [0.75 + 0.7 * index, 0.95], 0.34, 0.75),
    );
    stall.addPanel('#A67C55', [1.8, 0.1], 3.3, 0.8);
    stall.addPanel(WOOD_COLOR, [1.8, 0.85], 3.5, 0.1);
    drawAwning(stall, getFestiveColor(stallIndex), 2.9);
    return stall.shapes;
  };
  return { position, createShapes };
}

export function listFurniture({ trees }: TownPlan): Furniture[] {
  return [
    ...trees.map(createTree),
    ...STALL_POSITIONS.map(createStall),
    ...listEdges(LAMP_POSITIONS)
      .filter((_, index) => index % 2 === 1)
      .map(createBunting),
    ...LAMP_POSITIONS.map(createLamp),
  ];
}
