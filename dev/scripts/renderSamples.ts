// Renders the sample memories' files. Arguments select files by name. Sound and video need ffmpeg,
// and the signs in the pictures use the URW base 35 fonts.
import { execFileSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { encodeWav } from '../encodeWav';
import {
  developPrint,
  FADED_COLOR,
  SEPIA,
  SILVER,
  type FilmStock,
} from '../seed/renderer/developPrint';
import { renderScene, type Scene } from '../seed/renderer/renderScene';
import { FILM_DURATION_SEC, FILM_FRAME_RATE_HZ, renderFilmFrames } from '../seed/renderFilm';
import { resolveAssetPath, type AssetName } from '../seed/sampleAssets';
import { createBakeryScene } from '../seed/scenes/bakery';
import { createBandstandScene } from '../seed/scenes/bandstand';
import { createCinemaScene } from '../seed/scenes/cinema';
import { createBridgeScene, createFerryScene, createMillScene } from '../seed/scenes/river';
import { createSchoolScene } from '../seed/scenes/school';
import { createMarketScene, createTramScene } from '../seed/scenes/square';
import {
  SAMPLE_RATE_HZ,
  synthesizeBells,
  synthesizeProjector,
  synthesizeWaltz,
} from '../seed/synthesizeSounds';

type AssetWriter = (outputPath: string) => Promise<void> | void;

const AAC_OPTIONS = '-c:a aac -b:a 40k -movflags +faststart'.split(' ');
const H264_OPTIONS = '-vf hqdn3d=5:4:4:4 -c:v libx264 -crf 28 -pix_fmt yuv420p'.split(' ');

function runFfmpeg(options: string[], input: Uint8Array): void {
  execFileSync('ffmpeg', ['-y', '-loglevel', 'error', ...options], { input });
}

function createPhotoWriter(
  createScene: () => Scene | Promise<Scene>,
  stock: FilmStock,
  samplesPerPixel = 6,
): AssetWriter {
  return async (outputPath) => {
    const resolution = { width: 1120, height: 840, samplesPerPixel };
    const scene = await createScene();
    await developPrint(
      renderScene(scene, resolution),
      resolution,
      stock,
      scene.mesh.triangles.length % 100,
    )
      .jpeg({ quality: 80, mozjpeg: true })
      .toFile(outputPath);
  };
}

function createSoundWriter(synthesize: () => Float32Array): AssetWriter {
  return (outputPath) => {
    runFfmpeg(['-i', '-', ...AAC_OPTIONS, outputPath], encodeWav(synthesize(), SAMPLE_RATE_HZ));
  };
}

async function writeFilm(outputPath: string): Promise<void> {
  const frames = await buffer(renderFilmFrames());
  const directory = await mkdtemp(path.join(os.tmpdir(), 'thenabouts-film-'));
  try {
    const soundPath = path.join(directory, 'projector.wav');
    await writeFile(
      soundPath,
      encodeWav(synthesizeProjector(FILM_DURATION_SEC, FILM_FRAME_RATE_HZ), SAMPLE_RATE_HZ),
    );
    const inputOptions = [
      '-f',
      'image2pipe',
      '-framerate',
      String(FILM_FRAME_RATE_HZ),
      '-i',
      '-',
      '-i',
      soundPath,
    ];
    runFfmpeg([...inputOptions, ...H264_OPTIONS, ...AAC_OPTIONS, outputPath], frames);
  } finally {
    await rm(directory, { recursive: true });
  }
}

const WRITERS: Record<AssetName, AssetWriter> = {
  'tram.jpg': createPhotoWriter(createTramScene, SEPIA, 10),
  'market.jpg': createPhotoWriter(createMarketScene, FADED_COLOR),
  'bakery.jpg': createPhotoWriter(createBakeryScene, FADED_COLOR),
  'cinema.jpg': createPhotoWriter(createCinemaScene, FADED_COLOR, 16),
  'bandstand.jpg': createPhotoWriter(createBandstandScene, SEPIA),
  'ferry.jpg': createPhotoWriter(createFerryScene, SEPIA),
  'bridge.jpg': createPhotoWriter(createBridgeScene, FADED_COLOR),
  'school.jpg': createPhotoWriter(createSchoolScene, SILVER),
  'mill.jpg': createPhotoWriter(createMillScene, FADED_COLOR),
  'bells.m4a': createSoundWriter(synthesizeBells),
  'waltz.m4a': createSoundWriter(synthesizeWaltz),
  'tram.mp4': writeFilm,
};

const selectedNames = process.argv.slice(2);
const unknownName = selectedNames.find((name) => !Object.hasOwn(WRITERS, name));
if (unknownName) {
  console.error(`Unknown file "${unknownName}". Available: ${Object.keys(WRITERS).join(', ')}.`);
  process.exit(2);
}
for (const [name, writeAsset] of Object.entries(WRITERS)) {
  if (selectedNames.length > 0 && !selectedNames.includes(name)) continue;
  console.time(name);
  await writeAsset(resolveAssetPath(name));
  console.timeEnd(name);
}
