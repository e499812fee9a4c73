import {array, number, object, string, type ObjectSchema} from 'yup';
import {boundsSchema} from '../geo/coordinates';
import {ACTIVITIES} from '../trips/trip';
import {DISTANCE_BANDS} from './discoverIndex';
import type {CardCursor} from './sharedTrip';

export const CARD_PAGE_SIZE = 20;

export const REPORT_REASONS = ['privacy', 'offensive', 'spam', 'dangerous'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** Excludes `/`, which would change a document path, and `~`, which joins ids. */
export const documentIdSchema = string()
  .matches(/^[A-Za-z0-9][\w.:-]{0,127}$/)
  .required();

const cursorSchema: ObjectSchema<CardCursor> = object({
  startAt: number().required(),
  cardId: string()
    .matches(/^[A-Za-z0-9][\w.:~-]{0,256}$/)
    .required(),
});

export const feedRequestSchema = object({cursor: cursorSchema.nullable().default(null)});

export const discoverRequestSchema = feedRequestSchema.shape({
  activity: string().oneOf(ACTIVITIES).nullable().default(null),
  distanceBand: string().oneOf(DISTANCE_BANDS).nullable().default(null),
  country: string()
    .matches(/^[A-Z]{2}$/)
    .nullable()
    .default(null),
  area: boundsSchema.nullable().default(null),
});

export const tripCardsRequestSchema = object({
  trips: array(object({ownerId: string().required(), tripId: string().required()}))
    .max(CARD_PAGE_SIZE)
    .required(),
});

export const reportRequestSchema = object({reason: string().oneOf(REPORT_REASONS).required()});
