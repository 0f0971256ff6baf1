import { waitUntil } from '../../support/waitUntil';

export function getPin(page, memory) {
  return page.getByTestId(`map-marker-${memory.id}`);
}

export function getFooter(page) {
  return page.getByTestId('memory-footer');
}

/** `iconName` is camera, walk or map. */
export function getFooterIcon(page, iconName) {
  return page.getByTestId('footer-action').getByTestId(`icon-${iconName}`);
}

export async function selectPin(page, memory) {
  await getPin(page, memory).click();
  await getFooter(page).getByText(memory.title).waitFor();
}

export function waitForEmptyMap(page) {
  return page.getByText('No memories near you yet', { exact: true }).waitFor();
}

/** Resolves with the geometry that the map draws for the overlay `overlayId`. */
export function waitForOverlay(simulator, overlayId) {
  return waitUntil(async () => (await simulator.getMap())?.overlays[overlayId]);
}

export async function returnFromBackground(simulator) {
  await simulator.setForeground(false);
  await simulator.setForeground(true);
}
