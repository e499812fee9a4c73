import {
  findChargeSite,
  SUGGESTION_RADIUS_M,
  type ChargeSite,
} from '@/domain/energy/chargeSuggestions';
import type {LatLon} from '@/domain/geo/coordinates';
import {findStationsNear} from '@/entities/station/model/findStationsNear';
import type {AppContainer} from '@/shared/container/appContainer';

/** Returns the cached station at `position` that suits the vehicle, or null. It needs no network. */
export async function findCachedChargeSite(
  container: AppContainer,
  position: LatLon,
  vehicleId: string | null,
): Promise<ChargeSite | null> {
  const vehicle = vehicleId === null ? undefined : container.repositories.vehicles.get(vehicleId);
  const stations = await findStationsNear(container, position, SUGGESTION_RADIUS_M);
  return findChargeSite(position, stations, vehicle?.connectorType ?? null);
}
