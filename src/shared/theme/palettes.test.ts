import {palettes, parseColorChannels} from './palettes';

function computeLuminance(hexColor) {
  const [red, green, blue] = parseColorChannels(hexColor)
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first, second) {
  const [darker, lighter] = [first, second].map(computeLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(palettes))('the %s palette', (_scheme, palette) => {
  test.each([
    'foreground',
    'foregroundMuted',
    'primaryAction',
    'statusAvailable',
    'statusOccupied',
    'statusOffline',
  ])('%s reaches 4.5:1 on every surface', token => {
    const surfaces = [palette.background, palette.card, palette.cardMuted];
    const contrasts = surfaces.map(surface => computeContrast(palette[token], surface));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
});
