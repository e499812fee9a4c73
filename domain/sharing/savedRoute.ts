import {number, object, string, type ObjectSchema} from 'yup';

/** Another user's trip that this user saved. It holds no copy of that trip. */
export interface SavedRoute {
  id: string;
  ownerId: string;
  tripId: string;
  addedAt: number;
}

export const savedRouteSchema: ObjectSchema<SavedRoute> = object({
  id: string().required(),
  ownerId: string().required(),
  tripId: string().required(),
  addedAt: number().required(),
});
