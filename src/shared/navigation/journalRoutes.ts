export type JournalRoutes = {
  TripDetail: {tripId: string};
  /** Without `momentId`, the user picks the point of a new place. */
  PlaceMoment: {tripId: string; momentId?: string};
};
