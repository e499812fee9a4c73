export type CountryCode = 'CH' | 'DE' | 'NL' | 'FI' | 'IT';

export interface Town {
  name: string;
  country: CountryCode;
  postalCode: number;
  lat: number;
  lon: number;
  /** The town's share of the generated stations, relative to the other towns. */
  weight: number;
}

type TownRow = [name: string, postalCode: number, lat: number, lon: number, weight: number];

// Centres are moved inland where a town lies on a shore, so that few stations fall into water.
const TOWN_ROWS: Record<CountryCode, TownRow[]> = {
  CH: [
    ['Zürich', 8001, 47.389, 8.535, 14],
    ['Winterthur', 8400, 47.5, 8.725, 3],
    ['Dübendorf', 8600, 47.397, 8.618, 2],
    ['Baden', 5400, 47.473, 8.306, 2],
    ['Luzern', 6003, 47.055, 8.283, 3],
    ['Bern', 3011, 46.948, 7.447, 4],
    ['Basel', 4051, 47.545, 7.59, 4],
    ['Genève', 1201, 46.195, 6.125, 4],
    ['Lausanne', 1003, 46.54, 6.633, 3],
    ['St. Gallen', 9000, 47.424, 9.377, 2],
    ['Chur', 7000, 46.853, 9.53, 2],
    ['Sion', 1950, 46.233, 7.36, 1],
    ['Bellinzona', 6500, 46.195, 9.02, 2],
  ],
  DE: [
    ['München', 80331, 48.137, 11.575, 5],
    ['Stuttgart', 70173, 48.778, 9.18, 3],
    ['Freiburg', 79098, 47.997, 7.842, 2],
    ['Köln', 50667, 50.938, 6.95, 3],
    ['Berlin', 10115, 52.52, 13.405, 5],
  ],
  IT: [
    ['Milano', 20121, 45.464, 9.19, 4],
    ['Torino', 10121, 45.07, 7.68, 2],
  ],
  NL: [
    ['Amsterdam', 1011, 52.355, 4.885, 7],
    ['Rotterdam', 3011, 51.93, 4.477, 4],
    ['Utrecht', 3511, 52.091, 5.122, 4],
    ['Eindhoven', 5611, 51.441, 5.47, 2],
    ['Groningen', 9711, 53.219, 6.567, 2],
  ],
  FI: [
    ['Helsinki', 100, 60.225, 24.94, 5],
    ['Tampere', 33100, 61.48, 23.82, 2],
    ['Turku', 20100, 60.46, 22.28, 2],
    ['Jyväskylä', 40100, 62.25, 25.72, 1],
    ['Oulu', 90100, 65.01, 25.52, 1],
  ],
};

export const TOWNS: Town[] = (Object.keys(TOWN_ROWS) as CountryCode[]).flatMap(country =>
  TOWN_ROWS[country].map(([name, postalCode, lat, lon, weight]) => ({
    name,
    country,
    postalCode,
    lat,
    lon,
    weight,
  })),
);
