import assert from 'node:assert/strict';
import { test } from 'node:test';

import { computeDestination, computeDistanceM, toCoordinates } from '@thenabouts/domain';

import { DEFAULT_TOWN_CENTER } from '../../dev/town';
import { importTownStreets } from '../../dev/town/importTownStreets';
import { expectSuccess } from '../support/httpClient';
import { waitUntil } from '../support/waitUntil';
import { setUpApp } from './support/app';
import {
  getFooter,
  getFooterIcon,
  getPin,
  returnFromBackground,
  selectPin,
  waitForEmptyMap,
  waitForOverlay,
} from './support/mapActions';

const app = await setUpApp();
await importTownStreets(app.backend.database, DEFAULT_TOWN_CENTER);

const createFix = (bearingDeg, distanceM, accuracyM = 5) => ({
  ...computeDestination(DEFAULT_TOWN_CENTER, bearingDeg, distanceM),
  accuracyM,
});

test('the list is sorted by distance, and the footer follows each fix, however inaccurate', async () => {
  await app.createMemory({ title: 'Farther', distanceM: 200, bearingDeg: 0 });
  await app.createMemory({ title: 'Nearer', distanceM: 60, bearingDeg: 90, eraYear: 1964 });
  await app.createMemory({ title: 'Out of range', distanceM: 5100 });
  const { page, simulator } = await app.openPage();
  const rows = page.getByTestId('nearby-row');
  await rows.first().getByRole('img', { name: 'text' }).waitFor();
  assert.match(
    (await rows.allInnerTexts()).join('|'),
    /^1964\s+Nearer\s+60 m[^|]*\|[^|]*Farther\s+200 m[^|]*$/,
  );

  await rows.first().click();
  for (const [westM, icon, distanceText] of [
    [39, 'camera', '99 m'],
    [41, 'walk', '101 m'],
    [939, 'walk', '999 m'],
    [941, 'map', '1.0 km'],
  ]) {
    await simulator.setPosition(createFix(270, westM, 80));
    await getFooter(page).getByText(`${distanceText} away`).waitFor();
    await getFooterIcon(page, icon).waitFor();
  }
  await page.getByText('Low GPS accuracy').waitFor();
  await simulator.setPosition(createFix(0, 0, 50));
  await page.getByText('Low GPS accuracy').waitFor({ state: 'detached' });
});

test('an open map sees an activation and a takedown on each trigger', async () => {
  const { page, simulator } = await app.openPage({
    beforeLoad: (newPage) => newPage.clock.install(),
  });
  await waitForEmptyMap(page);
  const moderator = await app.signIn('moderator');
  let walkedM = 0;
  const triggers = [
    async () => {
      await page.getByTestId('tab-Account').click();
      await page.getByTestId('tab-Map').click();
    },
    () => returnFromBackground(simulator),
    () => simulator.setPosition(createFix(0, (walkedM += 50))),
    () => page.clock.fastForward(45_000),
  ];
  // Shorter than the poll interval, so that polling cannot stand in for a trigger twice.
  const timeout = 14_000;
  for (const runTrigger of triggers) {
    const memory = await app.createMemory();
    await runTrigger();
    await getPin(page, memory).waitFor({ timeout });
    await expectSuccess(
      moderator.post(`/moderation/${memory.id}/deactivate`, { reason: 'Private.' }),
    );
    await runTrigger();
    await getPin(page, memory).waitFor({ state: 'detached', timeout });
  }
});

test('the footer closes when its memory is withdrawn, but not when it is merely out of range', async () => {
  const memory = await app.createMemory();
  const { page, simulator } = await app.openPage();
  await selectPin(page, memory);
  await Promise.all([
    page.waitForResponse(`**/memories/${memory.id}`),
    simulator.setPosition(createFix(270, 5940)),
  ]);
  await getFooter(page).getByText('6.0 km away').waitFor();

  await expectSuccess((await app.signIn('contributor')).delete(`/memories/${memory.id}`));
  await returnFromBackground(simulator);
  await page.getByTestId('toast').getByText('no longer on the map').waitFor();
  await getFooter(page).waitFor({ state: 'detached' });
});

test('memories at the same spot can each be selected from their shared pin', async () => {
  const titles = ['First', 'Second', 'Third'];
  for (const title of titles) await app.createMemory({ title });
  const { page, simulator } = await app.openPage();
  await page.getByRole('button', { name: /and 2 more$/ }).click();
  const selectedTitles = [];
  for (const number of [1, 2, 3]) {
    await getFooter(page).getByText(`${number} of 3 at this spot`).waitFor();
    selectedTitles.push(await getFooter(page).getByRole('heading').innerText());
    await page.getByRole('button', { name: 'Next memory here' }).click();
  }
  assert.deepEqual(selectedTitles.sort(), titles);

  // The map's controls stay above a footer that grows.
  await simulator.setOnline(false);
  await getFooter(page).getByText('Internet connection required').waitFor();
  await waitUntil(async () => {
    const button = await page.getByRole('button', { name: 'Show my position' }).boundingBox();
    const footer = await getFooter(page).boundingBox();
    const screen = await page.getByTestId('map-screen').boundingBox();
    return screen.height - footer.height - (button.y + button.height) > 30;
  });
});

test('the route follows the user on one request, and gives way to the camera icon', async () => {
  const memory = await app.createMemory({ distanceM: 450, bearingDeg: 200 });
  const { page, simulator } = await app.openPage();
  let requestCount = 0;
  page.on('request', (request) => (requestCount += Number(request.url().includes('/geo/walk'))));
  const moveAndWaitForRoute = async (position) => {
    await simulator.setPosition({ ...position, accuracyM: 5 });
    await waitUntil(async () => {
      const [start] = (await waitForOverlay(simulator, 'route')).coordinates;
      return computeDistanceM(toCoordinates(start), position) < 1;
    });
  };

  await selectPin(page, memory);
  await getFooterIcon(page, 'walk').click();
  const vertices = (await waitForOverlay(simulator, 'route')).coordinates.map(toCoordinates);
  for (const vertex of vertices.filter((point) => computeDistanceM(point, memory) > 100)) {
    await moveAndWaitForRoute(vertex);
  }
  assert.equal(requestCount, 1);
  await moveAndWaitForRoute(createFix(45, 200));
  assert.equal(requestCount, 2);

  await simulator.jumpToDistance(90);
  await getFooterIcon(page, 'camera').waitFor();
  await page.getByTestId('route-banner').waitFor({ state: 'detached' });
  await waitUntil(async () => !(await simulator.getMap()).overlays.route);
});

test('without a map application the coordinates are copied', async () => {
  const memory = await app.createMemory({ distanceM: 3000 });
  const { page, simulator } = await app.openPage({
    settings: { isMapApplicationInstalled: false },
  });
  await selectPin(page, memory);
  await getFooterIcon(page, 'map').click();
  await page.getByTestId('toast').getByText('Coordinates copied').waitFor();
  assert.deepEqual((await simulator.getActivity()).copiedTexts, [
    `${memory.lat.toFixed(6)}, ${memory.lng.toFixed(6)}`,
  ]);
});

test('a search loads the pins around its result, and the map returns to it without location', async () => {
  const memory = await app.createMemory();
  const { page, simulator, relaunchApp } = await app.openPage({
    settings: { position: createFix(270, 19_940) },
  });
  await waitForEmptyMap(page);
  await page.getByLabel('Search places').fill('no such street');
  await page.getByText('No places found').waitFor();
  await page.getByLabel('Search places').fill('market sq');
  await page.getByTestId('place-result').first().click();
  await selectPin(page, memory);
  await getFooter(page).getByText('20.0 km away').waitFor();

  await simulator.setPermission('location', 'denied');
  await relaunchApp();
  await page.getByText(/^Around Market Square/).waitFor();
  await waitUntil(
    async () => computeDistanceM((await simulator.getMap()).center, DEFAULT_TOWN_CENTER) < 300,
  );
  await selectPin(page, memory);
  assert.equal(await page.getByTestId('footer-action').isDisabled(), true);

  await page.getByRole('button', { name: 'Enable location' }).click();
  await waitUntil(async () => (await simulator.getActivity()).settingsOpenCount === 1);
  await simulator.setPermission('location', 'granted');
  await getFooterIcon(page, 'map').waitFor();
  await page.getByTestId('location-banner').waitFor({ state: 'detached' });
});

test('the first launch asks for location, and the background stops the GPS', async () => {
  const { page, simulator, relaunchApp } = await app.openPage();
  await simulator.setPermission('location', 'undetermined');
  await relaunchApp();
  const waitForWatchCount = (count) =>
    waitUntil(async () => (await simulator.getActivity()).subscriptionCounts.location === count);

  await page.getByTestId('permission-prompt').getByRole('button', { name: 'Allow' }).click();
  await waitForWatchCount(1);
  await simulator.setForeground(false);
  await waitForWatchCount(0);
  await simulator.setForeground(true);
  await waitForWatchCount(1);
});
