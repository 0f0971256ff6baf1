import type { Coordinates } from '@thenabouts/domain';

import type { ExternalLinks } from '@/models/device';

/** Opens the first map application that accepts the destination, or else copies the coordinates. */
export async function handOffDriving(
  links: ExternalLinks,
  destination: Coordinates,
): Promise<'opened' | 'copied'> {
  for (const url of links.listDrivingUrls(destination)) {
    try {
      await links.openUrl(url);
      return 'opened';
    } catch {
      // No application handles this URL; the next one may have a handler.
    }
  }
  await links.copyText(`${destination.lat.toFixed(6)}, ${destination.lng.toFixed(6)}`);
  return 'copied';
}
