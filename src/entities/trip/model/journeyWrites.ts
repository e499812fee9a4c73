import {createJourney} from '@/domain/journeys/combineTrips';
import {getTripParts} from '@/domain/journeys/journey';
import {VISIBILITIES, type Trip} from '@/domain/trips/trip';
import {getTripDirectory} from '@/domain/trips/tripFiles';
import {addTextMoment} from '@/entities/moment/model/momentWrites';
import type {AppContainer} from '@/shared/container/appContainer';

/** A null `journeyId` makes `parts` separate trips again. */
export async function assignParts(
  {repositories}: AppContainer,
  parts: readonly Trip[],
  journeyId: string | null,
): Promise<void> {
  for (const part of parts) {
    await repositories.trips.update(part.id, {parentJourneyId: journeyId});
  }
}

/** `parts` come from `planCombination`. */
export async function saveJourney(
  container: AppContainer,
  fields: Pick<Trip, 'id' | 'title'>,
  parts: readonly Trip[],
): Promise<void> {
  await container.repositories.trips.create(createJourney(fields, parts));
  await assignParts(container, parts, fields.id);
}

/** Returns the part that inherits a split journey's notes: the first of the least visible ones. */
export function findPartForNotes(parts: readonly Trip[]): Trip {
  const getRank = (part: Trip): number => VISIBILITIES.indexOf(part.visibility);
  return [...parts].sort((a, b) => getRank(a) - getRank(b))[0];
}

/** Removes `journey` and keeps its parts. Its notes become a note on one of them. */
export async function splitJourney(container: AppContainer, journey: Trip): Promise<void> {
  const {trips} = container.repositories;
  const parts = getTripParts(journey, trips.list());
  if (journey.notes !== '') {
    const tripId = findPartForNotes(parts).id;
    await addTextMoment(container, {tripId, kind: 'note', caption: journey.notes, placement: null});
  }
  await assignParts(container, parts, null);
  await trips.remove(journey.id);
  await container.services.files.remove(getTripDirectory(journey.id));
}
