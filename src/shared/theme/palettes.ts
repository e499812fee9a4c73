export const lightPalette = {
  background: '#F3F6F8',
  card: '#FFFFFF',
  cardMuted: '#E7EDF1',
  divider: '#D9E1E7',
  foreground: '#14232B',
  foregroundMuted: '#566672',
  primaryAction: '#08697A',
  onPrimaryAction: '#FFFFFF',
  headerBackground: '#07414D',
  accent: '#CDF55A',
  onAccent: '#04252C',
  routeLine: '#E8491D',
  statusAvailable: '#147A3D',
  statusOccupied: '#A34F00',
  statusOffline: '#B42318',
  statusUnknown: '#566672',
  destructive: '#B42318',
  userPosition: '#2F7BF6',
  mapLand: '#EDF0EA',
  mapPark: '#D5E8D0',
  mapWater: '#B8DCEA',
  mapStreet: '#FFFFFF',
  mapHighway: '#F8E1A0',
};

export type ColorToken = keyof typeof lightPalette;
export type Palette = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

export const darkPalette: Palette = {
  background: '#0A1116',
  card: '#15212A',
  cardMuted: '#1E2D38',
  divider: '#2A3B47',
  foreground: '#F1F5F7',
  foregroundMuted: '#9AA9B4',
  primaryAction: '#55CBDB',
  onPrimaryAction: '#04252C',
  headerBackground: '#07414D',
  accent: '#CDF55A',
  onAccent: '#04252C',
  routeLine: '#FF7A52',
  statusAvailable: '#55D187',
  statusOccupied: '#F5B04C',
  statusOffline: '#FF8F85',
  statusUnknown: '#9AA9B4',
  destructive: '#FF8F85',
  userPosition: '#5C9BFF',
  mapLand: '#121C24',
  mapPark: '#14292A',
  mapWater: '#0B2B3B',
  mapStreet: '#22313C',
  mapHighway: '#31434F',
};

export const palettes: Record<ColorScheme, Palette> = {light: lightPalette, dark: darkPalette};

export function parseColorChannels(hexColor: string): number[] {
  return [1, 3, 5].map(offset => parseInt(hexColor.slice(offset, offset + 2), 16));
}

/** Returns the `#RRGGBB` colour `hexColor` at `opacity`, from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return `rgba(${parseColorChannels(hexColor).join(', ')}, ${opacity})`;
}
