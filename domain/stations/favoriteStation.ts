import {number, object, string, type ObjectSchema} from 'yup';

export interface FavoriteStation {
  /** Not the station id: a deleted id never returns, and a station can be saved again. */
  id: string;
  stationId: string;
  addedAt: number;
}

export const favoriteStationSchema: ObjectSchema<FavoriteStation> = object({
  id: string().required(),
  stationId: string().required(),
  addedAt: number().required(),
});
