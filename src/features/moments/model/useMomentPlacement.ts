import {useMemo, useState} from 'react';
import type {LatLon} from '@/domain/geo/coordinates';
import {MAX_PHOTOS_PER_TRIP} from '@/domain/limits';
import {findNearestPart} from '@/domain/moments/placePhoto';
import {getRouteEnds, locateAtDistance, locateNearest} from '@/domain/route/locateOnRoute';
import type {MomentView, RouteLocation, TripView} from '@/domain/trips/tripView';
import {
  addTextMoment,
  isPhotoLimitReached,
  moveMoment,
  placeManually,
} from '@/entities/moment/model/momentWrites';
import {useTrip} from '@/entities/trip/model/useTrips';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useSaveAction} from '@/shared/lib/useSaveAction';
import {useToast} from '@/shared/ui/Toast';

interface MomentPlacementState {
  /** The chosen point, on a stand-in when the moment is a place that is not saved yet. */
  preview: MomentView;
  lengthM: number;
  moveToDistance: (distanceM: number) => void;
  /** A place goes exactly to `position`; a photo or a note goes to the route nearest to it. */
  moveToPosition: (position: LatLon) => void;
  savePlacement: () => Promise<boolean>;
  saveNewPlace: (name: string) => Promise<boolean>;
}

const NEW_PLACE: MomentView = {
  id: 'new',
  kind: 'place',
  caption: '',
  imageUri: null,
  location: null,
};

export function useMomentPlacement(view: TripView, momentId?: string): MomentPlacementState {
  const container = useAppContainer();
  const {parts} = useTrip(view.id);
  const runSave = useSaveAction();
  const showToast = useToast();
  const moment = view.moments.find(({id}) => id === momentId) ?? NEW_PLACE;
  const lengthM = getRouteEnds(view.route)?.last.distanceM ?? 0;
  const [location, setLocation] = useState<RouteLocation | null>(
    () => moment.location ?? locateAtDistance(view.route, lengthM / 2),
  );
  const preview = useMemo(() => ({...moment, location}), [moment, location]);

  function moveToPosition(position: LatLon): void {
    const nearest = locateNearest(view.route, position);
    setLocation(nearest && moment.kind === 'place' ? {...nearest, ...position} : nearest);
  }

  async function savePlacement(): Promise<boolean> {
    const record = container.repositories.moments.get(moment.id);
    if (!record || !location) {
      return false;
    }
    const part = findNearestPart(parts, location.t);
    const isNewPhotoOfPart = record.kind === 'photo' && part.id !== record.tripId;
    if (isNewPhotoOfPart && isPhotoLimitReached(container, part.id)) {
      showToast({message: `“${part.title}” already holds ${MAX_PHOTOS_PER_TRIP} photos.`});
      return false;
    }
    return runSave(moveMoment(container, record, part.id, location));
  }

  async function saveNewPlace(caption: string): Promise<boolean> {
    if (!location) {
      return false;
    }
    const tripId = findNearestPart(parts, location.t).id;
    return runSave(
      addTextMoment(container, {
        tripId,
        kind: 'place',
        caption,
        placement: placeManually(location),
      }),
    );
  }

  return {
    preview,
    lengthM,
    moveToDistance: distanceM => setLocation(locateAtDistance(view.route, distanceM)),
    moveToPosition,
    savePlacement,
    saveNewPlace,
  };
}
