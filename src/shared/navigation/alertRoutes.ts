export type AlertRoutes = {
  Alerts: undefined;
  WatchedAreas: undefined;
};
