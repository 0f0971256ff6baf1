import { TRIM_COLOR, type BuildingStyle } from './buildingStyle';
import { mixColors } from './lighting';
import type { Surface } from './Surface';

export const GLASS_COLOR = '#3F5468';
export const GROUND_FLOOR_HEIGHT_M = 4;
const SHOP_LIGHT_COLOR = '#EBCB91';
const MIN_STOREY_HEIGHT_M = 2.7;
export const BAY_WIDTH_M = 2.7;

export interface Facade extends BuildingStyle {
  heightM: number;
  /** False leaves out what would be smaller than a pixel. */
  isDetailed: boolean;
}

function drawWindow(
  wall: Surface,
  middleM: number,
  bottomM: number,
  heightM: number,
  facade: Facade,
) {
  const { hasShutters, isDetailed, paintColor } = facade;
  if (isDetailed) {
    if (hasShutters) wall.addPanel(paintColor, [middleM, bottomM], 2.2, heightM);
    wall.addPanel(TRIM_COLOR, [middleM, bottomM - 0.16], 1.36, heightM + 0.36);
  }
  wall.addPanel(GLASS_COLOR, [middleM, bottomM], 1.06, heightM);
  if (isDetailed) {
    wall.addPanel(TRIM_COLOR, [middleM, bottomM], 0.08, heightM);
    wall.addPanel(TRIM_COLOR, [middleM, bottomM + 0.64 * heightM], 1.06, 0.08);
  }
}

/** A striped canopy that slopes out of `surface` from the height `topM`. */
export function drawAwning(surface: Surface, color: string, topM: number): void {
  const middles = surface.listBayMiddles(0.5);
  const halfWidthM = surface.widthM / middles.length / 2;
  middles.forEach((middleM, index) => {
    const [leftM, rightM] = [middleM - halfWidthM, middleM + halfWidthM];
    surface.addPolygon(index % 2 === 0 ? color : TRIM_COLOR, [
      [leftM, topM],
      [rightM, topM],
      [rightM, topM - 0.5, 1.2],
      [rightM, topM - 0.68, 1.2],
      [middleM, topM - 0.8, 1.2],
      [leftM, topM - 0.68, 1.2],
      [leftM, topM - 0.5, 1.2],
    ]);
  });
}

function drawGroundFloor(wall: Surface, facade: Facade) {
  const { hasShop, hasAwning, isDetailed, paintColor } = facade;
  const middles = wall.listBayMiddles(BAY_WIDTH_M);
  if (hasShop) wall.addPanel(paintColor, [wall.widthM / 2, 0], wall.widthM * 0.97, 3.7);
  middles.forEach((middleM, index) => {
    if (index === Math.floor(middles.length / 2)) {
      wall.addPanel(TRIM_COLOR, [middleM, 0], 1.6, 2.8);
      wall.addPanel(paintColor, [middleM, 0], 1.25, 2.6);
    } else if (hasShop) {
      wall.addPanel(SHOP_LIGHT_COLOR, [middleM, 0.7], 2.05, 2.1);
      if (isDetailed) wall.addPanel(paintColor, [middleM, 0.7], 0.08, 2.1);
    } else {
      drawWindow(wall, middleM, 1.2, 1.7, facade);
    }
  });
  if (hasShop && hasAwning && isDetailed) drawAwning(wall, paintColor, 3.3);
}

export function drawFacade(wall: Surface, facade: Facade): void {
  const { heightM, wallColor } = facade;
  const shadowColor = mixColors(wallColor, '#40342E', 0.28);
  const addBand = (color: string, bottomM: number, bandHeightM: number) =>
    wall.addPanel(color, [wall.widthM / 2, bottomM], wall.widthM + 0.1, bandHeightM);

  addBand(wallColor, 0, heightM);
  addBand(shadowColor, 0, 0.6);
  addBand(shadowColor, heightM - 0.65, 0.3);
  addBand(TRIM_COLOR, heightM - 0.4, 0.4);
  addBand(TRIM_COLOR, GROUND_FLOOR_HEIGHT_M - 0.25, 0.2);

  const upperHeightM = heightM - GROUND_FLOOR_HEIGHT_M - 0.5;
  const storeyCount = Math.max(1, Math.min(4, Math.floor(upperHeightM / MIN_STOREY_HEIGHT_M)));
  const storeyHeightM = upperHeightM / storeyCount;
  for (let storeyIndex = 0; storeyIndex < storeyCount; storeyIndex++) {
    const bottomM = GROUND_FLOOR_HEIGHT_M + (storeyIndex + 0.22) * storeyHeightM;
    for (const middleM of wall.listBayMiddles(BAY_WIDTH_M)) {
      drawWindow(wall, middleM, bottomM, 0.54 * storeyHeightM, facade);
    }
  }
  drawGroundFloor(wall, facade);
}

/** What stands above the eaves of a front wall: a gable, or else dormers. */
export function drawRoofline(wall: Surface, facade: Facade): void {
  const { gable, heightM, wallColor, roofColor } = facade;
  const middleM = wall.widthM / 2;
  const gableWidthM = Math.min(wall.widthM, 11);

  if (gable === 'none') {
    for (const dormerMiddleM of wall.listBayMiddles(BAY_WIDTH_M).slice(1, -1)) {
      wall.addPanel(TRIM_COLOR, [dormerMiddleM, heightM + 0.5, -0.4], 1.2, 1.3);
      wall.addPanel(GLASS_COLOR, [dormerMiddleM, heightM + 0.7, -0.4], 0.8, 0.95);
      const capColor = mixColors(roofColor, '#000000', 0.25);
      wall.addPanel(capColor, [dormerMiddleM, heightM + 1.8, -0.4], 1.6, 0.6, 0);
    }
    return;
  }
  if (gable === 'pointed') {
    wall.addPanel(TRIM_COLOR, [middleM, heightM], gableWidthM, gableWidthM * 0.5, 0);
    wall.addPanel(wallColor, [middleM, heightM], gableWidthM * 0.9, gableWidthM * 0.45, 0);
  } else {
    for (let stepIndex = 4; stepIndex >= 0; stepIndex--) {
      const stepWidthM = gableWidthM * (1 - stepIndex * 0.21);
      const stepTopM = (stepIndex + 1) * 1.15;
      wall.addPanel(TRIM_COLOR, [middleM, heightM + stepTopM], stepWidthM + 0.2, 0.14);
      wall.addPanel(wallColor, [middleM, heightM], stepWidthM, stepTopM);
    }
  }
  wall.addEllipse(TRIM_COLOR, [middleM, heightM + 1.8], 0.8);
  wall.addEllipse(GLASS_COLOR, [middleM, heightM + 1.8], 0.58);
}
