import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import {
  ARTWORK_SIZE_PX,
  drawBackground,
  drawDarkMark,
  drawMark,
  drawMonochromeMark,
  drawSplash,
  scaleAboutCenter,
} from '../icons/iconArtwork';

/** Keeps the mark inside the 66 dp circle that every launcher shows of a 108 dp adaptive icon. */
const ADAPTIVE_SCALE = 0.6;

/** The App Store refuses an icon that has an alpha channel. */
const IMAGES = [
  { name: 'icon', content: drawBackground() + drawMark(), isOpaque: true },
  { name: 'icon-dark', content: drawDarkMark() },
  { name: 'adaptive-icon-background', content: drawBackground(), isOpaque: true },
  { name: 'adaptive-icon-foreground', content: scaleAboutCenter(drawMark(), ADAPTIVE_SCALE) },
  {
    name: 'adaptive-icon-monochrome',
    content: scaleAboutCenter(drawMonochromeMark(), ADAPTIVE_SCALE),
  },
  { name: 'splash-light', content: drawSplash('light') },
  { name: 'splash-dark', content: drawSplash('dark') },
];

for (const { name, content, isOpaque } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${ARTWORK_SIZE_PX}" height="${ARTWORK_SIZE_PX}">${content}</svg>`;
  const image = sharp(Buffer.from(svg));
  const path = fileURLToPath(new URL(`../../assets/${name}.png`, import.meta.url));
  await (isOpaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(path);
  console.log(`Wrote assets/${name}.png`);
}
