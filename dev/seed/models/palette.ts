import { addRipples, createMasonry, createPaint, createPlaster } from '../renderer/materials';

export const IRON = createPaint(0x25292a, 0.02);
export const BRASS = createPaint(0xe6c070, 0.06);
export const CREAM = createPaint(0xf0e7d0);
export const OXBLOOD = createPaint(0x8e2a24, 0.03);
export const BOTTLE_GREEN = createPaint(0x2b5546, 0.02);
export const WOOD = createMasonry(0xa07a50, 2.4, 0.14, 0.012);
export const STONE = createPlaster(0xdcd2bc);
export const ASHLAR = createMasonry(0xcfc2a6, 0.9, 0.38);
export const BRICK = createMasonry(0xb56e50, 0.3, 0.1, 0.01);
export const SLATE = createMasonry(0x6c7078, 0.3, 0.26, 0.04);
export const ROOF_TILES = createMasonry(0xa85c3c, 0.24, 0.28, 0.05);
export const COPPER = createPlaster(0x5f9484);
export const PAVING = createMasonry(0xbdb5a6, 0.9, 0.6);
export const COBBLES = createMasonry(0xa09a90, 0.24, 0.17, 0.028);
export const DARK_GLASS = createPaint(0x1a1e22, 0.07);
export const CLEAR_GLASS = { ...createPaint(0, 0.04), isTransparent: true };
export const WATER = addRipples(createPaint(0x2c4440), 0.26, 1.7, 0.16);
