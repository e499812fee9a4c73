import type {Station} from '@/domain/stations/station';
import type {
  StationManifest,
  StationResponse,
  TileData,
  TileStatusResponse,
  TileSummary,
} from '@/domain/stations/tile';
import {getApiErrorCode} from '@/shared/api/apiClient';
import type {AppContainer} from '@/shared/container/appContainer';
import {getFreshnessStore} from '../model/freshnessStore';

/** Resolves with null for the refusal `absenceCode`, and records whether the server answered. */
async function requestJson<T>(
  container: AppContainer,
  path: string,
  absenceCode?: string,
): Promise<T | null> {
  const freshness = getFreshnessStore(container);
  try {
    const {data} = await container.publicApi.get<T>(path, {
      responseType: 'json',
      transitional: {silentJSONParsing: false},
    });
    freshness.setState({isServerUnreachable: false});
    return data;
  } catch (error) {
    const isAbsent = getApiErrorCode(error) === absenceCode;
    freshness.setState({isServerUnreachable: !isAbsent});
    if (isAbsent) {
      return null;
    }
    throw error;
  }
}

export async function fetchManifest(container: AppContainer): Promise<StationManifest> {
  return (await requestJson<StationManifest>(container, '/station-tiles'))!;
}

/** Resolves with null when the server has replaced that version of the tile. */
export function fetchTileData(
  container: AppContainer,
  {id, version}: TileSummary,
): Promise<TileData | null> {
  const path = `/station-tiles/${encodeURIComponent(id)}/${version}`;
  return requestJson(container, path, 'tile-not-found');
}

export async function fetchTileStatuses(
  container: AppContainer,
  tiles: readonly TileSummary[],
): Promise<TileStatusResponse[]> {
  const tileIds = tiles.map(tile => encodeURIComponent(tile.id)).join(',');
  return (await requestJson(container, `/station-tiles/status?tileIds=${tileIds}`))!;
}

/**
 * Resolves with null when the feed no longer lists the station. As on a station from a tile,
 * `updatedAt` is when the feed last gave data, by the phone's clock.
 */
export async function fetchStation(
  container: AppContainer,
  stationId: string,
): Promise<Station | null> {
  const path = `/stations/${encodeURIComponent(stationId)}`;
  const response = await requestJson<StationResponse>(container, path, 'station-not-found');
  if (!response) {
    return null;
  }
  const dataReceivedAt = container.services.clock.getTime() - response.dataAgeMs;
  return {...response.station, updatedAt: new Date(dataReceivedAt).toISOString()};
}
