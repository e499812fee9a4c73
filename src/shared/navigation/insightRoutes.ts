import type {TripSource} from './tripSource';

export type InsightRoutes = {
  Garage: undefined;
  Insights: undefined;
  /** Without `second`, the user picks one of their own trips. */
  Compare: {first: TripSource; second?: TripSource};
};
