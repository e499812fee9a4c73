export type JournalRoutes = {
  TripDetail: {tripId: string};
};
