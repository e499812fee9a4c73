import type {CombinationPlan} from '@/domain/journeys/combineTrips';
import type {Trip} from '@/domain/trips/trip';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useSaveAction} from '@/shared/lib/useSaveAction';
import {useConfirm} from '@/shared/ui/sheet/useConfirm';
import {assignParts} from './journeyWrites';

type Refusal = Extract<CombinationPlan, {kind: 'overlap' | 'several-journeys'}>;

export function describeRefusal(plan: Refusal): string {
  return plan.kind === 'overlap'
    ? `“${plan.first.title}” and “${plan.second.title}” overlap in time, so they can't be in one journey.`
    : "Two journeys can't be combined. Split one of them first.";
}

/** Returns a function that adds parts to a journey, and asks first when the journey is shared. */
export function useExtendJourney(): (journey: Trip, addedParts: Trip[]) => Promise<boolean> {
  const container = useAppContainer();
  const confirm = useConfirm();
  const runSave = useSaveAction();
  return async (journey, addedParts) => {
    const audience = journey.visibility === 'public' ? 'Everyone' : 'Your friends';
    const isAllowed =
      journey.visibility === 'private' ||
      (await confirm({
        title: 'Add to a shared journey?',
        message: `${audience} can see “${journey.title}”, and will see what you add, with its photos and notes.`,
        confirmLabel: 'Add and share',
      }));
    return isAllowed && runSave(assignParts(container, addedParts, journey.id));
  };
}
