import type {Trip} from '../trips/trip';

/**
 * Battery readings and charge stops count only for drives. A trip with another activity keeps
 * them stored, so that they return when it is changed back.
 */
export function isDrive({activity}: Pick<Trip, 'activity'>): boolean {
  return activity === 'driving';
}
