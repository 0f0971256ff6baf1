import { addTram } from './models/tram';
import { buildBvh, joinBvhs } from './renderer/bvh';
import { developPrint, SILVER } from './renderer/developPrint';
import { Mesh } from './renderer/Mesh';
import { computeNoise, createRandom } from './renderer/noise';
import { renderScene } from './renderer/renderScene';
import { addScaled } from './renderer/vector';
import { createTrackChild, createTramStopScene } from './scenes/square';

export const FILM_FRAME_RATE_HZ = 12;
export const FILM_DURATION_SEC = 5;
const RESOLUTION = { width: 512, height: 384, samplesPerPixel: 2 };

/** Yields PNG frames of the tram drawing up to its stop, hand-held and flickering. */
export async function* renderFilmFrames(): AsyncGenerator<Buffer> {
  const scene = createTramStopScene();
  const squareBvh = buildBvh(scene.mesh.triangles);
  const random = createRandom(16);
  const frameCount = FILM_FRAME_RATE_HZ * FILM_DURATION_SEC;
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const remaining = (1 - frameIndex / frameCount) ** 1.4;
    const tram = new Mesh();
    await addTram(createTrackChild(tram, 2 - 17 * remaining));
    const sway = computeNoise(frameIndex / 7, 0) * 0.3 + random() * 0.04;
    const target = addScaled(scene.camera.target, [0.5 - 4 * remaining, sway - 0.5, 0], 1);
    const light = renderScene(
      { ...scene, camera: { ...scene.camera, target } },
      RESOLUTION,
      joinBvhs(buildBvh(tram.triangles), squareBvh),
    );
    yield developPrint(light, RESOLUTION, SILVER, frameIndex, 0.8 + random() * 0.1)
      .png()
      .toBuffer();
  }
}
