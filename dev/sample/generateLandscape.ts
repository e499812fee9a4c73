import {Buffer} from 'buffer';
import {encode} from 'jpeg-js';
import {createNoise2D, type NoiseFunction2D} from 'simplex-noise';
import {createSeededRandom} from '../routes/seededRandom';
import {SCENES, type Color, type Scene, type SceneName} from './landscapeScenes';

// jpeg-js returns its output through the global Buffer, which browsers and Hermes lack.
Object.assign(globalThis, {Buffer});

const WIDTH = 720;
const HEIGHT = 480;
const JPEG_QUALITY = 84;
const RIDGE_COUNT = 5;
const SHORE_Y = Math.round(HEIGHT * 0.66);
const SNOW: Color = [244, 248, 252];
const SHADOW: Color = [16, 30, 56];

function clampUnit(value: number): number {
  return Math.max(0, Math.min(1, value));
}

function mixColors(from: Color, to: Color, fraction: number): Color {
  const weight = clampUnit(fraction);
  return [
    from[0] + (to[0] - from[0]) * weight,
    from[1] + (to[1] - from[1]) * weight,
    from[2] + (to[2] - from[2]) * weight,
  ];
}

/** Returns the y of each ridge's crest for every x, from the farthest ridge to the nearest. */
function computeCrests(scene: Scene, noise: NoiseFunction2D): number[][] {
  const groundHeight = scene.hasLake ? SHORE_Y : HEIGHT;
  return Array.from({length: RIDGE_COUNT}, (_, ridgeIndex) =>
    Array.from({length: WIDTH}, (_, x) => {
      const nearness = ridgeIndex / (RIDGE_COUNT - 1);
      let height = 0;
      for (let octave = 1; octave <= 32; octave *= 2) {
        height += (0.6 - Math.abs(noise((x * octave) / 620, ridgeIndex * 7 + octave))) / octave;
      }
      const treeHeight = nearness > 0.7 ? Math.abs(noise(x / 4, ridgeIndex)) * 7 * nearness : 0;
      const baseY = groundHeight * (0.55 + 0.38 * nearness);
      return baseY - height * scene.relief * (110 - 70 * nearness) - treeHeight;
    }),
  );
}

function paintSky(scene: Scene, noise: NoiseFunction2D, x: number, y: number): Color {
  const sunDistance = Math.hypot(
    x - scene.sunPosition[0] * WIDTH,
    y - scene.sunPosition[1] * HEIGHT,
  );
  const cloudDensity = noise(x / 260, y / 46) + noise(x / 70, y / 16) / 3 - 0.35;
  const sky = mixColors(scene.zenith, scene.horizon, y / (HEIGHT * 0.5));
  const clouded = mixColors(sky, mixColors(scene.horizon, SNOW, 0.4), cloudDensity * 0.6);
  return mixColors(clouded, scene.sun, Math.exp((14 - sunDistance) / 70));
}

function paintLand(
  scene: Scene,
  noise: NoiseFunction2D,
  crests: number[][],
  x: number,
  y: number,
): Color {
  let ridgeIndex = RIDGE_COUNT - 1;
  while (ridgeIndex >= 0 && y < crests[ridgeIndex][x]) {
    ridgeIndex--;
  }
  if (ridgeIndex < 0) {
    return paintSky(scene, noise, x, y);
  }
  const crest = crests[ridgeIndex];
  const nearness = ridgeIndex / (RIDGE_COUNT - 1);
  const depth = y - crest[x];
  const grain = noise(x / 7, y / 9);
  const gully = noise(x / 46 + ridgeIndex * 9, y / 64) + grain / 7;
  // A face takes the light of the crest above it, along a line that wanders like a gully.
  const crestX = Math.round(clampUnit((x + gully * depth * 0.7) / WIDTH) * (WIDTH - 13));
  const shade = clampUnit(0.4 + (crest[crestX] - crest[crestX + 12]) / 7);
  const snowCover =
    scene.hasSnow && ridgeIndex < 2 ? (66 - depth + gully * 34 + grain * 16) / 8 : 0;
  const ground = mixColors(mixColors(scene.rock, scene.forest, nearness * 1.3), SNOW, snowCover);
  const contrast = scene.hasSnow ? 0.55 - nearness * 0.3 : 0.12;
  const lit = mixColors(ground, SHADOW, shade * contrast + (grain + 1) * 0.05);
  const haze = (1 - nearness) * ((scene.hasSnow ? 0.14 : 0.45) + depth / 320);
  const hazy = mixColors(lit, scene.horizon, haze);
  return depth < 1 ? mixColors(paintSky(scene, noise, x, y), hazy, 0.6 + depth) : hazy;
}

function paintPixel(
  scene: Scene,
  noise: NoiseFunction2D,
  crests: number[][],
  x: number,
  y: number,
): Color {
  if (!scene.hasLake || y < SHORE_Y) {
    return paintLand(scene, noise, crests, x, y);
  }
  const shoreDistance = y - SHORE_Y;
  const ripple = noise(x / 60, y / 2) * (1 + shoreDistance / 28);
  const reflection = paintLand(scene, noise, crests, x, SHORE_Y - shoreDistance * 1.25 + ripple);
  return mixColors(reflection, scene.zenith, 0.2 + shoreDistance / 520);
}

/** Returns a mountain picture as a JPEG. The same arguments give the same bytes. */
export function generateLandscape(sceneName: SceneName, seed: number): Buffer {
  const scene: Scene = SCENES[sceneName];
  const noise = createNoise2D(createSeededRandom(seed));
  const crests = computeCrests(scene, noise);
  const data = new Uint8ClampedArray(WIDTH * HEIGHT * 4);
  for (let y = 0, offset = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++, offset += 4) {
      const color = paintPixel(scene, noise, crests, x, y);
      data[offset] = color[0];
      data[offset + 1] = color[1];
      data[offset + 2] = color[2];
    }
  }
  return encode({data, width: WIDTH, height: HEIGHT}, JPEG_QUALITY).data;
}

export function generateLandscapeUri(sceneName: SceneName, seed: number): string {
  return `data:image/jpeg;base64,${generateLandscape(sceneName, seed).toString('base64')}`;
}
