import {array, number, object, type ObjectSchema} from 'yup';

/** The time from Start or Resume to the next Pause. Each period is one segment of the track. */
interface ActivePeriod {
  startAt: number;
  endAt: number | null;
}

/** How far a recording has been stored. It is written atomically with the points. */
export interface Session {
  /** The native log's position after the last stored point. */
  cursor: number;
  periods: ActivePeriod[];
  /** The period of the last stored point; -1 before the first. */
  periodIndex: number;
}

export const sessionSchema: ObjectSchema<Session> = object({
  cursor: number().required(),
  periods: array(
    object({startAt: number().required(), endAt: number().nullable().defined()}),
  ).required(),
  periodIndex: number().required(),
});

export function createSession(startAt: number): Session {
  return {cursor: 0, periods: [{startAt, endAt: null}], periodIndex: -1};
}

export function isPaused({periods}: Session): boolean {
  return periods.at(-1)?.endAt !== null;
}

export function pauseSession(session: Session, time: number): Session {
  const periods = session.periods.map(period => ({...period, endAt: period.endAt ?? time}));
  return {...session, periods};
}

export function resumeSession(session: Session, time: number): Session {
  return isPaused(session)
    ? {...session, periods: [...session.periods, {startAt: time, endAt: null}]}
    : session;
}

/** Returns -1 for a time during a pause or before Start, such as that of a cached position. */
export function findPeriodIndex({periods}: Session, time: number): number {
  return periods.findIndex(({startAt, endAt}) => time >= startAt && time <= (endAt ?? Infinity));
}
