import type {LatLon} from '@/domain/geo/coordinates';
import {MAX_PHOTOS_PER_TRIP} from '@/domain/limits';
import type {Moment, MomentPlacement} from '@/domain/moments/moment';
import {getPhotoPath} from '@/domain/trips/tripFiles';
import type {AppContainer} from '@/shared/container/appContainer';
import {createId} from '@/shared/lib/createId';

export function isPhotoLimitReached({repositories}: AppContainer, tripId: string): boolean {
  const moments = repositories.moments.list();
  const photos = moments.filter(moment => moment.tripId === tripId && moment.kind === 'photo');
  return photos.length >= MAX_PHOTOS_PER_TRIP;
}

export function placeManually({lat, lon}: LatLon): MomentPlacement {
  return {lat, lon, placedBy: 'manual'};
}

export function addTextMoment(
  {repositories, services}: AppContainer,
  fields: Pick<Moment, 'tripId' | 'caption' | 'placement'> & {kind: 'note' | 'place'},
): Promise<void> {
  return repositories.moments.create({
    ...fields,
    id: createId(),
    mediaUri: null,
    mediaUrl: null,
    takenAt: null,
    createdAt: services.clock.getTime(),
  });
}

export async function deleteMoment(container: AppContainer, moment: Moment): Promise<void> {
  await container.repositories.moments.remove(moment.id);
  if (moment.mediaUri) {
    await container.services.files.remove(moment.mediaUri);
  }
}

/**
 * Places `moment` at `position` on the trip `tripId`. A photo's file belongs to its trip, so a
 * moment that changes to another part of a journey is created anew there.
 */
export async function moveMoment(
  container: AppContainer,
  moment: Moment,
  tripId: string,
  position: LatLon,
): Promise<void> {
  const {moments} = container.repositories;
  const {files} = container.services;
  const placement = placeManually(position);
  if (tripId === moment.tripId) {
    return moments.update(moment.id, {placement});
  }
  const id = createId();
  const mediaUri = moment.mediaUri && getPhotoPath(tripId, id);
  if (moment.mediaUri && mediaUri) {
    await files.copy(files.getUri(moment.mediaUri), mediaUri);
  }
  await moments.create({...moment, id, tripId, mediaUri, mediaUrl: null, placement});
  await deleteMoment(container, moment);
}
