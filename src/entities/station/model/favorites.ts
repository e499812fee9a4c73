import {array, mixed, object} from 'yup';
import type {Station} from '@/domain/stations/station';
import {defineSingleton, type AppContainer} from '@/shared/container/appContainer';
import {createId} from '@/shared/lib/createId';

const snapshotsSchema = object({stations: array(mixed<Station>().required()).default([])});

/** The last known state of each favorite, so that it opens offline and after its removal. */
export const getFavoriteSnapshots = defineSingleton(({database}) =>
  database.createDeviceStore<{stations: Station[]}>('favoriteSnapshots', snapshotsSchema),
);

/** Two phones can each save the same station before they sync, so there may be several. */
function listRecordIds({repositories}: AppContainer, stationId: string): string[] {
  return repositories.favoriteStations
    .list()
    .filter(favorite => favorite.stationId === stationId)
    .map(favorite => favorite.id);
}

function replaceSnapshot(
  container: AppContainer,
  stationId: string,
  snapshot: Station | null,
): Promise<void> {
  const snapshots = getFavoriteSnapshots(container);
  const others = snapshots.getState().stations.filter(station => station.id !== stationId);
  return snapshots.save({stations: snapshot ? [...others, snapshot] : others});
}

export async function addFavorite(container: AppContainer, station: Station): Promise<void> {
  await replaceSnapshot(container, station.id, station);
  await container.repositories.favoriteStations.create({
    id: createId(),
    stationId: station.id,
    addedAt: container.services.clock.getTime(),
  });
}

export async function removeFavorite(container: AppContainer, stationId: string): Promise<void> {
  await container.repositories.favoriteStations.remove(...listRecordIds(container, stationId));
  await replaceSnapshot(container, stationId, null);
}

/** Does nothing unless `station` is a favorite. A failed write leaves the older snapshot. */
export function refreshFavoriteSnapshot(container: AppContainer, station: Station): void {
  if (listRecordIds(container, station.id).length > 0) {
    replaceSnapshot(container, station.id, station).catch(() => {});
  }
}
