import {useEffect} from 'react';
import {computeDistanceM, type LatLon} from '@/domain/geo/coordinates';
import {fitsSavedBudget} from '@/domain/stations/countryCoverage';
import {findNearestStations, selectFromTile} from '@/domain/stations/stationSelection';
import {computeBoundsDistanceM} from '@/domain/stations/tileGeometry';
import {getStationCache} from '@/entities/station/model/stationCache';
import type {AppContainer} from '@/shared/container/appContainer';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {getChargingPreferences} from './chargingPreferences';

const MAX_STATION_DISTANCE_M = 25_000;

async function saveHomeCountry(container: AppContainer, position: LatLon): Promise<void> {
  const preferences = getChargingPreferences(container);
  const {savedCountries, visitedCountries} = preferences.getState();
  const {manifest, tiles} = getStationCache(container).store.getState();
  const closeTiles = [...tiles.values()].filter(
    tile => computeBoundsDistanceM(tile.bounds, position) <= MAX_STATION_DISTANCE_M,
  );
  if (!manifest || closeTiles.every(tile => visitedCountries.includes(tile.country))) {
    return;
  }
  const selections = closeTiles.map(tile => selectFromTile(tile, {}));
  const [station] = findNearestStations(selections, position, 1);
  const isNear = computeDistanceM(position, station) <= MAX_STATION_DISTANCE_M;
  if (isNear && !visitedCountries.includes(station.country)) {
    const countries = [...new Set([...savedCountries, station.country])];
    await preferences.save({
      visitedCountries: [...visitedCountries, station.country],
      savedCountries: fitsSavedBudget(manifest.tiles, countries) ? countries : savedCountries,
    });
  }
}

/**
 * Saves the country of the station nearest to `position` for offline use, on the first visit.
 * `position` must be null until the tiles around it have loaded.
 */
export function useHomeCountry(position: LatLon | null): void {
  const container = useAppContainer();
  useEffect(() => {
    if (position) {
      // After a failed write, the next launch tries again.
      saveHomeCountry(container, position).catch(() => {});
    }
  }, [container, position]);
}
