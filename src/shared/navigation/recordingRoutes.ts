export type RecordingRoutes = {
  TrimTrip: {tripId: string};
};
