import { PNG } from 'pngjs';

type Color = readonly [red: number, green: number, blue: number];

interface Palette {
  zenith: Color;
  horizon: Color;
  sun: Color;
  foreground: Color;
}

/** One mountain range. `skyline` holds the y coordinate of its crest in each pixel column. */
interface Ridge {
  skyline: number[];
  crestColor: Color;
  mistColor: Color;
}

// prettier-ignore
const PALETTES: readonly [Palette, ...Palette[]] = [
  { zenith: [44, 42, 104], horizon: [250, 160, 122], sun: [255, 232, 186], foreground: [26, 20, 54] },
  { zenith: [52, 110, 160], horizon: [214, 232, 226], sun: [255, 252, 232], foreground: [12, 46, 52] },
  { zenith: [8, 14, 42], horizon: [82, 106, 164], sun: [226, 234, 255], foreground: [5, 8, 24] },
  { zenith: [122, 62, 92], horizon: [255, 196, 116], sun: [255, 244, 204], foreground: [58, 22, 30] },
  { zenith: [38, 96, 108], horizon: [232, 220, 164], sun: [255, 248, 214], foreground: [12, 40, 30] },
  { zenith: [92, 92, 168], horizon: [246, 200, 212], sun: [255, 244, 238], foreground: [36, 32, 78] },
];
const RIDGE_COUNT = 5;
const OCTAVE_COUNT = 7;
const HORIZON_RATIO = 0.56;

/** Returns a PNG of mountain ranges under a low sun. The same `seed` gives the same picture. */
export function createLandscapePng(
  seed: number,
  width: number,
  height: number,
): Buffer {
  const palette = PALETTES[seed % PALETTES.length] ?? PALETTES[0];
  const image = new PNG({ width, height });
  image.data.fill(255);
  drawSky(image, palette, seed);
  for (let ridgeIndex = 0; ridgeIndex < RIDGE_COUNT; ridgeIndex += 1) {
    drawRidge(image, createRidge(image, palette, seed, ridgeIndex));
  }
  return PNG.sync.write(image, { filterType: 2, deflateLevel: 1 });
}

function drawSky(image: PNG, palette: Palette, seed: number): void {
  const sunX = image.width * (0.15 + 0.7 * getNoise(seed, 0));
  const sunY = image.height * (0.2 + 0.18 * getNoise(seed, 1));
  const sunRadius = Math.min(image.width, image.height) * 0.05;
  for (let y = 0; y < image.height; y += 1) {
    const skyColor = mixColors(
      palette.zenith,
      palette.horizon,
      clampRatio(y / (image.height * HORIZON_RATIO)) ** 1.4,
    );
    for (let x = 0; x < image.width; x += 1) {
      const distance = Math.sqrt((x - sunX) ** 2 + (y - sunY) ** 2);
      const disc = clampRatio((sunRadius - distance) / 2);
      const glow = 0.6 * Math.exp(-distance / (sunRadius * 3.5));
      blendPixel(image, x, y, skyColor, 1);
      blendPixel(image, x, y, palette.sun, Math.max(disc, glow));
    }
  }
}

function createRidge(
  image: PNG,
  palette: Palette,
  seed: number,
  ridgeIndex: number,
): Ridge {
  const proximity = (ridgeIndex + 1) / RIDGE_COUNT;
  const baselineRatio = 0.42 + 0.46 * proximity;
  const hazeColor = mixColors(palette.horizon, palette.zenith, 0.45);
  const crestColor = mixColors(hazeColor, palette.foreground, proximity);
  const skyline = Array.from({ length: image.width }, (_, x) => {
    const position = (x / image.height) * (3.2 - 1.6 * proximity);
    const elevation = getElevation(seed * RIDGE_COUNT + ridgeIndex, position);
    return image.height * (baselineRatio - 0.11 * elevation);
  });
  return {
    skyline,
    crestColor,
    mistColor: mixColors(crestColor, palette.horizon, 0.6 * (1 - proximity)),
  };
}

function drawRidge(image: PNG, ridge: Ridge): void {
  const topY = Math.max(0, Math.floor(Math.min(...ridge.skyline)));
  for (let y = topY; y < image.height; y += 1) {
    const mistRatio = clampRatio((y - topY) / (image.height * 0.26));
    const color = mixColors(ridge.crestColor, ridge.mistColor, mistRatio);
    ridge.skyline.forEach((crestY, x) => {
      if (y > crestY) {
        blendPixel(image, x, y, color, clampRatio(y - crestY));
      }
    });
  }
}

/** Returns fractal value noise, roughly in [-1, 1]. */
function getElevation(seed: number, position: number): number {
  let elevation = 0;
  for (let octave = 0; octave < OCTAVE_COUNT; octave += 1) {
    const scaledPosition = position * 2 ** octave + octave * 17.3;
    const cellIndex = Math.floor(scaledPosition);
    const start = getNoise(seed, cellIndex);
    const end = getNoise(seed, cellIndex + 1);
    const value = start + (end - start) * (scaledPosition - cellIndex);
    elevation += (value * 2 - 1) * 0.5 ** octave;
  }
  return elevation;
}

/** Returns a deterministic pseudorandom number in [0, 1). */
function getNoise(seed: number, index: number): number {
  return Math.abs(Math.sin(seed * 91.7 + index * 12.9898 + 1) * 43758.5453) % 1;
}

function blendPixel(
  image: PNG,
  x: number,
  y: number,
  color: Color,
  opacity: number,
): void {
  const offset = (y * image.width + x) * 4;
  for (let channel = 0; channel < 3; channel += 1) {
    const current = image.data[offset + channel] ?? 0;
    image.data[offset + channel] =
      current + ((color[channel] ?? 0) - current) * opacity;
  }
}

function mixColors(start: Color, end: Color, ratio: number): Color {
  return [
    start[0] + (end[0] - start[0]) * ratio,
    start[1] + (end[1] - start[1]) * ratio,
    start[2] + (end[2] - start[2]) * ratio,
  ];
}

function clampRatio(value: number): number {
  return Math.min(1, Math.max(0, value));
}
