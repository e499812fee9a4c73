import type {Trip} from '@/domain/trips/trip';
import {deleteTrip} from '@/entities/trip/model/deleteTrip';
import {assignParts, findPartForNotes, splitJourney} from '@/entities/trip/model/journeyWrites';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useSaveAction} from '@/shared/lib/useSaveAction';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {useConfirm} from '@/shared/ui/sheet/useConfirm';
import {useToast} from '@/shared/ui/Toast';

export interface TripActions {
  /** What splitting does to the journey, in the user's words. */
  splitEffects: string;
  confirmDeletion: () => Promise<void>;
  confirmSplit: () => Promise<void>;
  deleteWithParts: () => Promise<void>;
  splitIntoParts: () => Promise<void>;
  removePart: (part: Trip) => Promise<void>;
}

function describeSplit(journey: Trip, parts: Trip[]): string {
  const {title, visibility} = findPartForNotes(parts);
  const audience = visibility === 'private' ? '' : ', which others can see';
  return [
    'Each trip goes back to your journal as it was.',
    journey.notes && `The journey's notes become a note on “${title}”${audience}.`,
    journey.visibility !== 'private' && 'The journey is no longer shared.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function useTripActions(trip: Trip, parts: Trip[]): TripActions {
  const container = useAppContainer();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const runSave = useSaveAction();
  const showToast = useToast();
  const splitEffects = describeSplit(trip, parts);

  async function closeAndReport(write: Promise<void>, message: string): Promise<void> {
    navigation.goBack();
    if (await runSave(write)) {
      showToast({message});
    }
  }

  const deleteWithParts = (): Promise<void> =>
    closeAndReport(deleteTrip(container, trip), `Deleted “${trip.title}”.`);
  const splitIntoParts = (): Promise<void> =>
    closeAndReport(splitJourney(container, trip), 'The trips are separate again.');

  return {
    splitEffects,
    deleteWithParts,
    splitIntoParts,
    async confirmDeletion() {
      const isConfirmed = await confirm({
        title: 'Delete this trip?',
        message: `“${trip.title}” is deleted with its route, photos, notes and charges. You can't undo this.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        await deleteWithParts();
      }
    },
    async confirmSplit() {
      if (
        await confirm({title: 'Split this journey?', message: splitEffects, confirmLabel: 'Split'})
      ) {
        await splitIntoParts();
      }
    },
    async removePart(part) {
      if (await runSave(assignParts(container, [part], null))) {
        showToast({
          message: `“${part.title}” is a separate trip again.`,
          action: {
            label: 'Undo',
            onPress: () => void runSave(assignParts(container, [part], trip.id)),
          },
        });
      }
    },
  };
}
