import { createJpeg } from '../../support/memoryActions';
import { waitUntil } from '../../support/waitUntil';

const FIELD_LABELS = { title: 'Title', story: 'Story', year: 'Year', authorName: 'Author name' };
const SOURCE_BUTTON_NAMES = {
  library: 'Add photo or video from library',
  cameraPhoto: 'Take photo',
  cameraVideo: 'Take video',
  audioFile: 'Add audio file',
};

export function getEditor(page) {
  return page.getByTestId('editor-screen');
}

export function getEditorButton(page, name) {
  return getEditor(page).getByRole('button', { name, exact: true });
}

/** `name` is title, story, year or authorName. */
export function getEditorField(page, name) {
  return getEditor(page).getByLabel(FIELD_LABELS[name], { exact: true });
}

/** The row of My memories, with its status badge and reject reason. */
export function getOwnMemoryRow(page, title) {
  return page.getByTestId('own-memory-row').filter({ hasText: title });
}

export async function confirmDialog(page, name) {
  const dialog = page.getByTestId('confirm-dialog');
  await dialog.getByRole('button', { name, exact: true }).click();
  await dialog.waitFor({ state: 'detached' });
}

export async function openNewMemory(page) {
  await page.getByTestId('tab-MyMemories').click();
  const screen = page.getByTestId('my-memories-screen');
  await screen.getByRole('button', { name: 'Add a memory' }).click();
  await getEditorField(page, 'title').waitFor();
}

/** Opens the detail screen, or the editor for a draft that was never submitted. */
export async function openOwnMemory(page, title) {
  await page.getByTestId('tab-MyMemories').click();
  await getOwnMemoryRow(page, title).click();
  await page.getByTestId('memory-detail-screen').or(getEditor(page)).waitFor();
}

/** Opens the editor on a memory in any status. */
export async function editOwnMemory(page, title) {
  await openOwnMemory(page, title);
  const detailScreen = page.getByTestId('memory-detail-screen');
  if (await detailScreen.isVisible()) {
    await detailScreen.getByRole('button', { name: /^(Edit|Continue editing)/ }).click();
  }
  await getEditorField(page, 'title').waitFor();
}

/** `fields` has any of title, story, year and authorName. */
export async function fillMemory(page, fields) {
  for (const [name, value] of Object.entries(fields)) await getEditorField(page, name).fill(value);
}

/** A generated JPEG for `attachFile`. */
export async function createPhotoPayload(options = {}) {
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await createJpeg(options) };
}

/** Polls the API until one of the client's memories satisfies `predicate`, and returns it. */
export function waitForOwnMemory(client, predicate = Boolean) {
  return waitUntil(async () => (await client.get('/me/memories')).body.find(predicate));
}

/** `files` is a path, a `{ name, mimeType, buffer }`, or an array of either. */
export async function attachFile(page, files, source = 'library') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getEditorButton(page, SOURCE_BUTTON_NAMES[source]).click(),
  ]);
  await chooser.setFiles(files);
}

export async function addTextItem(page, text) {
  await getEditorButton(page, 'Add text').click();
  await getEditor(page).getByLabel('Your text').last().fill(text);
}

export async function waitForUploads(page, itemCount) {
  const uploadedNotes = getEditor(page).getByText('Uploaded', { exact: true });
  await uploadedNotes.nth(itemCount - 1).waitFor();
}

async function leaveEditorWith(page, buttonName) {
  await getEditorButton(page, buttonName).click();
  await getEditor(page).waitFor({ state: 'detached' });
}

/** Waits for the uploads, submits, and ends in My memories. */
export function submitMemory(page) {
  return leaveEditorWith(page, 'Submit');
}

export function saveDraft(page) {
  return leaveEditorWith(page, 'Save as draft');
}

export function closeEditor(page) {
  return leaveEditorWith(page, 'Close');
}

/** Saves a submitted memory and ends in My memories. An active one shows a warning first. */
export async function saveChanges(page, { isActive = false } = {}) {
  await getEditorButton(page, 'Save changes').click();
  if (isActive) await confirmDialog(page, 'Save and send for review');
  await getEditor(page).waitFor({ state: 'detached' });
}

/** Deletes from the editor or the detail screen, and ends in My memories. */
export async function deleteMemory(page) {
  await page.getByRole('button', { name: 'Delete memory' }).click();
  await confirmDialog(page, 'Delete');
  await page.getByTestId('my-memories-screen').waitFor();
}
