import type {SharedTrip} from '@/domain/sharing/sharedTrip';
import type {AppContainer} from '@/shared/container/appContainer';
import type {TripSource} from '@/shared/navigation/tripSource';

export type SharedTripSource = Exclude<TripSource, {kind: 'own'}>;

/** Rejects with the code `not-found` when the trip is unknown, deleted or not visible to the user. */
export async function fetchSharedTrip(
  {api}: AppContainer,
  source: SharedTripSource,
): Promise<SharedTrip> {
  const pathSegments =
    source.kind === 'link'
      ? ['links', source.shareToken]
      : ['trips', source.ownerId, source.tripId];
  const {data} = await api.get<SharedTrip>(`/${pathSegments.map(encodeURIComponent).join('/')}`);
  return data;
}
