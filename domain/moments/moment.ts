import {number, object, string, type ObjectSchema} from 'yup';
import {latitudeSchema, longitudeSchema, type LatLon} from '../geo/coordinates';
import {MAX_NOTES_LENGTH} from '../limits';

const MOMENT_KINDS = ['photo', 'note', 'place'] as const;
const PLACEMENT_SOURCES = ['gps', 'time', 'manual'] as const;

export interface MomentPlacement extends LatLon {
  placedBy: (typeof PLACEMENT_SOURCES)[number];
}

export interface Moment {
  id: string;
  /** Never a journey: a moment belongs to one of its parts. */
  tripId: string;
  kind: (typeof MOMENT_KINDS)[number];
  /** A photo's caption, a note's text or a place's name. */
  caption: string;
  /** The photo's path relative to app storage: an upright JPEG without EXIF. */
  mediaUri: string | null;
  /** The `MediaStore` URL, once the photo is uploaded. */
  mediaUrl: string | null;
  /** Null marks the moment for manual placement. */
  placement: MomentPlacement | null;
  takenAt: number | null;
  createdAt: number;
}

export const momentSchema: ObjectSchema<Moment> = object({
  id: string().required(),
  tripId: string().required(),
  kind: string().oneOf(MOMENT_KINDS).required(),
  caption: string().max(MAX_NOTES_LENGTH).defined(),
  mediaUri: string().nullable().defined(),
  mediaUrl: string().nullable().defined(),
  placement: object({
    lat: latitudeSchema.required(),
    lon: longitudeSchema.required(),
    placedBy: string().oneOf(PLACEMENT_SOURCES).required(),
  })
    .nullable()
    .defined(),
  takenAt: number().nullable().defined(),
  createdAt: number().required(),
});
