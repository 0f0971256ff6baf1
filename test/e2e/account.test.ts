import assert from 'node:assert/strict';
import { test } from 'node:test';

import { waitUntil } from '../support/waitUntil';
import { setUpApp } from './support/app';
import { closeEditor, confirmDialog, fillMemory, openNewMemory } from './support/editorActions';
import { returnFromBackground, waitForEmptyMap } from './support/mapActions';
import { enterSignInCode, getSignInScreen, requestSignInCode } from './support/signInActions';

const app = await setUpApp();

test('the mail’s deep link signs in, returns to the screen that asked, and works only once', async () => {
  const { page, simulator, relaunchApp } = await app.openPage();
  await page.getByTestId('tab-MyMemories').click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  const code = await requestSignInCode(page, app.backend.smtp, 'New@Example.org');
  const linkPage = await fetch(/http\S+/.exec(app.backend.smtp.messages.at(-1).text)[0]);
  const [deepLink] = /thenabouts:[^"]+/.exec(await linkPage.text());
  assert.ok(deepLink.endsWith(code));

  await simulator.openDeepLink(deepLink);
  await page.getByText("You haven't shared a memory yet.").waitFor();
  await relaunchApp();
  await page.getByTestId('tab-Account').click();
  await page.getByTestId('account-screen').getByText('Signed in as new@example.org').waitFor();

  await simulator.openDeepLink(deepLink);
  await getSignInScreen(page).getByText('Link expired', { exact: true }).waitFor();
});

test('a malformed address or code is explained beside its field', async () => {
  const { page } = await app.openPage();
  await page.getByRole('button', { name: 'New memory' }).click();
  await page.getByLabel('E-mail address').fill('name@example');
  await page.getByRole('button', { name: 'Send link' }).click();
  await page.getByText('Enter an e-mail address').waitFor();

  const code = await requestSignInCode(page, app.backend.smtp, 'name@example.org');
  await enterSignInCode(page, code.slice(1));
  await page.getByText('The code has 12 letters and digits.').waitFor();
  await enterSignInCode(page, ` ${code.toLowerCase().replaceAll('-', ' ')} `);
  await page.getByTestId('editor-screen').waitFor();
});

test('a contributor renames their profile, becomes a moderator and signs out', async () => {
  const { page, simulator, client } = await app.openPage({ role: 'contributor' });
  await page.getByTestId('tab-Account').click();
  await page.getByLabel('Display name').fill('x');
  await page.getByText('Your name needs at least 2 characters.').waitFor();
  await page.getByLabel('Display name').fill(' A neighbour ');
  await page.getByRole('button', { name: 'Save name' }).click();
  await waitUntil(async () => (await client.get('/me')).body.displayName === 'A neighbour');

  assert.equal(await page.getByTestId('tab-ReviewQueue').count(), 0);
  await app.backend.database.updateTable('profiles').set({ isModerator: true }).execute();
  await returnFromBackground(simulator);
  await page.getByTestId('tab-ReviewQueue').waitFor();

  const requestedPaths = [];
  page.on('request', (request) => requestedPaths.push(new URL(request.url()).pathname));
  await page.getByTestId('account-screen').getByRole('button', { name: 'Sign out' }).click();
  await page.getByTestId('tab-ReviewQueue').waitFor({ state: 'detached' });
  await waitUntil(async () => (await client.get('/me')).status === 401);
  assert.equal(await getSignInScreen(page).count(), 0);
  assert.equal(requestedPaths.includes('/me'), false);
});

test('deleting the account removes its memories and the drafts on the phone', async () => {
  const memory = await app.createMemory();
  const { page, simulator, client } = await app.openPage({ role: 'contributor' });
  const hasStoredStory = () =>
    page.evaluate(() => JSON.stringify(localStorage).includes('A private story'));
  await openNewMemory(page);
  await fillMemory(page, { story: 'A private story' });
  await closeEditor(page);

  await page.getByTestId('tab-Account').click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await simulator.setOnline(false);
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await page.getByTestId('confirm-dialog').getByText('Check your connection').waitFor();
  assert.equal(await hasStoredStory(), true);

  await simulator.setOnline(true);
  await confirmDialog(page, 'Delete everything');
  await waitUntil(async () => !(await hasStoredStory()));
  assert.equal((await client.get('/me')).status, 401);
  assert.equal((await app.backend.visitor.get(`/memories/${memory.id}`)).status, 404);
  await page.getByTestId('tab-Map').click();
  await waitForEmptyMap(page);
});
