import {array, object, string} from 'yup';
import {MAX_TILES_PER_STATUS_REQUEST} from './tile';

/** Firestore reserves `.`, `..` and `__name__`, and a slash would address another collection. */
export const documentIdSchema = string()
  .required()
  .max(700)
  .matches(/^(?!\.\.?$|__.*__$)[^/]+$/, '${path} must be a document id, received ${value}');

export const statusQuerySchema = object({
  tileIds: array(documentIdSchema)
    .transform((_, value: unknown) => (typeof value === 'string' ? value.split(',') : value))
    .max(MAX_TILES_PER_STATUS_REQUEST)
    .required(),
});
