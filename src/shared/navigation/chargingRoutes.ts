export type ChargingRoutes = {
  StationDetail: {stationId: string};
  DataCredits: undefined;
};
