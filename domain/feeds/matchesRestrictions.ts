import type {LocalTime} from './localTime';
import type {OcpiRestrictions} from './ocpi/tariffSchema';
import type {SiteConnector} from './site';

const END_OF_DAY = '24:00';
// `end_time` is exclusive, but operators write 23:59 for a price that holds until midnight.
const END_OF_DAY_SPELLINGS = ['00:00', '23:59'];

export interface ChargingStart {
  time: number;
  localTime: LocalTime;
  connector: Pick<SiteConnector, 'powerKw' | 'maxAmperage'>;
}

function isInTimeWindow(restrictions: OcpiRestrictions, timeOfDay: string): boolean {
  const start = restrictions.start_time ?? '00:00';
  const declaredEnd = restrictions.end_time ?? END_OF_DAY;
  const end = END_OF_DAY_SPELLINGS.includes(declaredEnd) ? END_OF_DAY : declaredEnd;
  return start < end
    ? timeOfDay >= start && timeOfDay < end
    : timeOfDay >= start || timeOfDay < end;
}

function isOnValidDay(restrictions: OcpiRestrictions, {date, weekday}: LocalTime): boolean {
  const {start_date: startDate, end_date: endDate, day_of_week: weekdays} = restrictions;
  return (
    (!startDate || date >= startDate) &&
    (!endDate || date < endDate) &&
    (!weekdays?.length || weekdays.includes(weekday))
  );
}

/** `max` is inclusive because `rating` is itself an upper bound. A limit of 0 means none. */
function isRatingInRange(rating: number | null, min?: number | null, max?: number | null): boolean {
  if (rating === null) {
    return !min && !max;
  }
  return (!min || rating >= min) && (!max || rating <= max);
}

/** Returns whether a tariff element applies at the first instant of charging. */
export function matchesRestrictions(
  restrictions: OcpiRestrictions,
  {localTime, connector}: ChargingStart,
): boolean {
  return (
    !restrictions.min_kwh &&
    !restrictions.min_duration &&
    isInTimeWindow(restrictions, localTime.timeOfDay) &&
    isOnValidDay(restrictions, localTime) &&
    isRatingInRange(connector.powerKw, restrictions.min_power, restrictions.max_power) &&
    isRatingInRange(connector.maxAmperage, restrictions.min_current, restrictions.max_current)
  );
}
