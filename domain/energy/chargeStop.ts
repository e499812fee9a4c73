import {number, object, string, type ObjectSchema} from 'yup';
import {MAX_TITLE_LENGTH} from '../limits';
import {batteryPctSchema} from '../trips/trip';

export interface ChargeStop {
  id: string;
  /** Never a journey: a charge stop belongs to one of its parts. */
  tripId: string;
  stationId: string | null;
  stationName: string | null;
  at: number;
  addedKwh: number;
  cost: number;
  currency: string;
  batteryBeforePct: number | null;
  batteryAfterPct: number | null;
}

export const chargeStopSchema: ObjectSchema<ChargeStop> = object({
  id: string().required(),
  tripId: string().required(),
  stationId: string().nullable().defined(),
  stationName: string().max(MAX_TITLE_LENGTH).nullable().defined(),
  at: number().required(),
  addedKwh: number().min(0).required(),
  cost: number().min(0).required(),
  currency: string()
    .matches(/^[A-Z]{3}$/)
    .required(),
  batteryBeforePct: batteryPctSchema,
  batteryAfterPct: batteryPctSchema,
});
