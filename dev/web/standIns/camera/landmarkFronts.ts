import type { Building } from '../../townPlan';
import { TRIM_COLOR } from './buildingStyle';
import { BAY_WIDTH_M, GLASS_COLOR, GROUND_FLOOR_HEIGHT_M, type Facade } from './facade';
import type { Surface } from './Surface';

const COPPER_COLOR = '#5E9C8B';
const GOLD_COLOR = '#F3CF7A';

function drawClockTower(wall: Surface, { heightM, wallColor }: Facade) {
  const middleM = wall.widthM / 2;
  const clockHeightM = heightM + 4.4;
  wall.addPanel(wallColor, [middleM, heightM], 4.8, 7);
  wall.addPanel(TRIM_COLOR, [middleM, heightM + 6.8], 5.5, 0.45);
  wall.addPanel(COPPER_COLOR, [middleM, heightM + 7.2], 5, 1.6, 2.2);
  wall.addPanel(COPPER_COLOR, [middleM, heightM + 8.7], 2.3, 4.2, 0);
  wall.addEllipse(GOLD_COLOR, [middleM, heightM + 13], 0.3);
  wall.addEllipse(GLASS_COLOR, [middleM, clockHeightM], 1.7);
  wall.addEllipse(TRIM_COLOR, [middleM, clockHeightM], 1.48);
  wall.addPanel(GLASS_COLOR, [middleM, clockHeightM - 0.1], 0.18, 1.3);
  wall.addPanel(GLASS_COLOR, [middleM + 0.4, clockHeightM - 0.1], 0.95, 0.2);
}

function drawPortico(wall: Surface, { wallColor }: Facade) {
  const middleM = wall.widthM / 2;
  const bayWidthM = 2 * (wall.listBayMiddles(BAY_WIDTH_M)[0] ?? 0);
  const eavesM = 8.1;
  for (const bayOffset of [-1.5, -0.5, 0.5, 1.5]) {
    wall.addPanel(TRIM_COLOR, [middleM + bayOffset * bayWidthM, 0], 0.75, eavesM, 0.6);
  }
  wall.addPanel(TRIM_COLOR, [middleM, 0], 3.6 * bayWidthM, 0.4);
  wall.addPanel(TRIM_COLOR, [middleM, eavesM], 3.4 * bayWidthM, 0.65);
  wall.addPanel(TRIM_COLOR, [middleM, eavesM + 0.6], 3.7 * bayWidthM, 2.3, 0);
  wall.addPanel(wallColor, [middleM, eavesM + 0.9], 2.6 * bayWidthM, 1.6, 0);
}

function drawMarquee(wall: Surface, { heightM, wallColor, paintColor }: Facade, word: string) {
  const middleM = wall.widthM / 2;
  wall.addPanel(wallColor, [middleM, heightM], wall.widthM * 0.7, 1.6);
  wall.addPanel(wallColor, [middleM, heightM], wall.widthM * 0.4, 3.2);
  wall.addPanel(GOLD_COLOR, [middleM, 6, 0.3], 3, heightM - 1.6);
  wall.addPanel(paintColor, [middleM, 6.2, 0.3], 2.6, heightM - 2);
  [...word].forEach((letter, index) =>
    wall.addText(GOLD_COLOR, [middleM, heightM + 2.2 - index * 2.55, 0.3], 2.3, letter),
  );
}

/** The name board, and the feature that makes a landmark recognizable from across the square. */
export function drawLandmarkFront(
  wall: Surface,
  facade: Facade,
  { id, name }: NonNullable<Building['landmark']>,
): void {
  const label = name.toUpperCase();
  if (id === 'townHall' || id === 'chapel') drawClockTower(wall, facade);
  if (id === 'townHall') drawPortico(wall, facade);
  if (id === 'cinema') drawMarquee(wall, facade, label.replace(/ .*/, ''));

  const middleM = wall.widthM / 2;
  const boardWidthM = Math.min(wall.widthM, label.length * 0.85);
  const fontSizeM = (1.1 * boardWidthM) / label.length;
  wall.addPanel(facade.paintColor, [middleM, GROUND_FLOOR_HEIGHT_M - 0.7], boardWidthM, 1.35);
  wall.addText(GOLD_COLOR, [middleM, GROUND_FLOOR_HEIGHT_M - 0.08], fontSizeM, label);
}

/** One open side of the bandstand. */
export function drawBandstandSide(wall: Surface, { heightM }: Facade): void {
  const { widthM } = wall;
  for (const postM of [0, widthM]) wall.addPanel(TRIM_COLOR, [postM, 0], 0.25, heightM);
  wall.addPanel('#B9654B', [widthM / 2, 0], widthM, 1);
  wall.addPanel(COPPER_COLOR, [widthM / 2, 1.9], widthM, 0.12);
  for (const balusterM of wall.listBayMiddles(0.4)) {
    wall.addPanel(COPPER_COLOR, [balusterM, 1], 0.07, 0.9);
  }
  wall.addPanel(TRIM_COLOR, [widthM / 2, heightM - 0.7], widthM, 0.7);
}
