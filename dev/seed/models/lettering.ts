import sharp from 'sharp';

import type { Material } from '../renderer/materials';
import type { Mesh } from '../renderer/Mesh';
import type { Vector } from '../renderer/vector';

/** Adds flat capitals that face −z, centred on `center`, as one quad for each run of pixels. */
export async function addLettering(
  mesh: Mesh,
  material: Material,
  text: string,
  center: Vector,
  heightM: number,
  family: 'C059' | 'URW Gothic' = 'C059',
): Promise<void> {
  const markup = `<span letter_spacing="5000">${text}</span>`;
  const { data, info } = await sharp({ text: { text: markup, font: `${family}, Bold 48` } })
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const scale = heightM / info.height;
  const sign = mesh
    .createChild(center, 0, [scale, -scale, 1])
    .createChild([-info.width / 2, -info.height / 2, 0]);
  for (let y = 0; y < info.height; y++) {
    let runStart = 0;
    for (let x = 0; x <= info.width; x++) {
      if (x < info.width && data.readUInt8(y * info.width + x) > 110) continue;
      if (x > runStart)
        sign.addPolygon(material, [
          [runStart, y, 0],
          [x, y, 0],
          [x, y + 1, 0],
          [runStart, y + 1, 0],
        ]);
      runStart = x + 1;
    }
  }
}
