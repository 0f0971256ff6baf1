// Writes the README's screenshots: the real screens in the preview, showing the sample memories.
import 'dotenv/config';

import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { seedSamples } from '../../dev/seed/seedSamples';
import { DEFAULT_TOWN_CENTER } from '../../dev/town';
import { importTownStreets } from '../../dev/town/importTownStreets';
import { startApp } from '../e2e/support/app';
import { editOwnMemory } from '../e2e/support/editorActions';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../docs/screenshots');
const OUTPUT_WIDTH_PX = 540;
/** Long enough for software WebGL to draw the town after a camera movement. */
const SETTLE_DELAY_MS = 4000;

const app = await startApp();

async function openPhone(options) {
  await app.closePages();
  const phone = await app.openPage({
    width: 900,
    height: 900,
    deviceScaleFactor: 2,
    hasScenery: true,
    ...options,
  });
  const { page } = phone;
  return {
    ...phone,
    selectMemory: (title) =>
      page.getByTestId('nearby-row').filter({ hasText: title }).dispatchEvent('click'),
    saveScreenshot: async (name) => {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      const screen = page.getByTestId('phone-screen');
      const { width, height } = await screen.boundingBox();
      const cornerMask = `<svg xmlns="http://www.w3.org/2000/svg" width="${OUTPUT_WIDTH_PX}" viewBox="0 0 ${width} ${height}"><rect width="${width}" height="${height}" rx="48"/></svg>`;
      await sharp(await screen.screenshot())
        .resize(OUTPUT_WIDTH_PX)
        .composite([{ input: Buffer.from(cornerMask), blend: 'dest-in' }])
        .webp({ quality: 85 })
        .toFile(path.join(OUTPUT_DIRECTORY, `${name}.webp`));
      console.log(`Wrote ${name}.webp`);
    },
  };
}

try {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await importTownStreets(app.backend.database, DEFAULT_TOWN_CENTER);
  await seedSamples(app.backend.dependencies, DEFAULT_TOWN_CENTER);

  const visitor = await openPhone({ colorScheme: 'light' });
  await visitor.saveScreenshot('map');
  await visitor.selectMemory('The Number 4 tram');
  await visitor.page.getByTestId('footer-action').click();
  await visitor.simulator.setAttitude({ azimuthDeg: 17, pitchDeg: 6, rollDeg: 0 });
  await visitor.page.getByTestId('content-panel').waitFor();
  await visitor.saveScreenshot('reveal');
  await visitor.page.getByTestId('content-panel-close').click();
  await visitor.saveScreenshot('aim');

  const walker = await openPhone({ colorScheme: 'dark' });
  await walker.selectMemory('Sundays at the bandstand');
  await walker.page.getByTestId('footer-action').click();
  await walker.saveScreenshot('walk');

  const contributor = await openPhone({ colorScheme: 'light', role: 'contributor' });
  await contributor.page.getByTestId('tab-MyMemories').click();
  await contributor.saveScreenshot('my-memories');
  await editOwnMemory(contributor.page, 'The children’s matinee');
  await contributor.saveScreenshot('editor');

  const moderator = await openPhone({ colorScheme: 'dark', role: 'moderator' });
  await moderator.page.getByTestId('tab-ReviewQueue').click();
  await moderator.saveScreenshot('queue');
  await moderator.page.getByTestId('queue-row').filter({ hasText: 'Playtime' }).click();
  await moderator.saveScreenshot('review');
} finally {
  await app.stop();
}
