import type {Bounds, LatLon} from '../geo/coordinates';
import {projectMercator} from '../geo/mercator';
import type {Activity} from '../trips/trip';
import type {TripOutline} from './sharedTrip';

export const DISTANCE_BANDS = ['veryShort', 'short', 'medium', 'long', 'veryLong'] as const;
export type DistanceBand = (typeof DISTANCE_BANDS)[number];

/** A band includes `minM` and excludes `maxM`. */
export const DISTANCE_BAND_RANGES: Record<DistanceBand, {minM: number; maxM: number}> = {
  veryShort: {minM: 0, maxM: 5_000},
  short: {minM: 5_000, maxM: 15_000},
  medium: {minM: 15_000, maxM: 50_000},
  long: {minM: 50_000, maxM: 200_000},
  veryLong: {minM: 200_000, maxM: Infinity},
};

/** Null matches every trip. */
export interface DiscoverFilter {
  activity: Activity | null;
  distanceBand: DistanceBand | null;
  country: string | null;
  area: Bounds | null;
}

/** A cell at this zoom is about 7 km wide in central Europe. */
const MAX_CELL_ZOOM = 12;
/** Firestore's limit for `array-contains-any`. */
const MAX_QUERY_KEY_COUNT = 30;
const WORLD_CELL = '0/0/0';

function locateCell(position: LatLon, zoom: number): {column: number; row: number} {
  const {x, y} = projectMercator(position);
  const size = 2 ** zoom;
  return {column: Math.floor(x * size), row: Math.max(0, Math.min(size - 1, Math.floor(y * size)))};
}

function formatCell(zoom: number, column: number, row: number): string {
  return `${zoom}/${column % 2 ** zoom}/${row}`;
}

function listCellsAt(position: LatLon): string[] {
  return Array.from({length: MAX_CELL_ZOOM + 1}, (_, zoom) => {
    const {column, row} = locateCell(position, zoom);
    return formatCell(zoom, column, row);
  });
}

/** Returns the smallest cells that cover `area` within one query. */
function listCellsCovering(area: Bounds): string[] {
  for (let zoom = MAX_CELL_ZOOM; zoom > 0; zoom--) {
    const first = locateCell({lat: area.north, lon: area.west}, zoom);
    const last = locateCell({lat: area.south, lon: area.east}, zoom);
    const columnCount = Math.max(1, Math.min(2 ** zoom, last.column - first.column + 1));
    const cellCount = columnCount * Math.max(1, last.row - first.row + 1);
    if (cellCount <= MAX_QUERY_KEY_COUNT) {
      return Array.from({length: cellCount}, (_, index) =>
        formatCell(
          zoom,
          first.column + (index % columnCount),
          first.row + Math.floor(index / columnCount),
        ),
      );
    }
  }
  return [WORLD_CELL];
}

function formatKey(cell: string, filter: Omit<DiscoverFilter, 'area'>): string {
  return [cell, filter.activity, filter.distanceBand, filter.country].join('|');
}

/** Returns one key per filter that `trip` matches, so that one index answers every filter. */
export function buildSearchKeys(trip: TripOutline): string[] {
  const band = DISTANCE_BANDS.find(name => trip.stats.distanceM < DISTANCE_BAND_RANGES[name].maxM)!;
  const filters = [null, trip.activity].flatMap(activity =>
    [null, band].flatMap(distanceBand =>
      [null, ...trip.countries].map(country => ({activity, distanceBand, country})),
    ),
  );
  const cells = trip.position ? listCellsAt(trip.position) : [WORLD_CELL];
  return cells.flatMap(cell => filters.map(filter => formatKey(cell, filter)));
}

/** A trip matches `filter` when its search keys include any of the returned keys. */
export function buildQueryKeys(filter: DiscoverFilter): string[] {
  const cells = filter.area ? listCellsCovering(filter.area) : [WORLD_CELL];
  return cells.map(cell => formatKey(cell, filter));
}
