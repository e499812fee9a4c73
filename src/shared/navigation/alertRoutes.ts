import type {AreaSubscription} from '@/domain/alerts/areaSubscription';

export type AlertRoutes = {
  Alerts: undefined;
  WatchedAreas: undefined;
  /** Creates an area when `area` is absent. */
  AreaEditor: {area?: AreaSubscription};
};
