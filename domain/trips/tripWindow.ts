import type {Trip} from './trip';

export function isDuringTrip(time: number | null, {summary}: Trip): time is number {
  return time !== null && time >= summary.startAt && time <= summary.endAt;
}
