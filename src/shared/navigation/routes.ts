import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {AreaSubscription} from '@/domain/alerts/areaSubscription';
import type {TripSource} from './tripSource';

export type TabRoutes = Record<'Charge' | 'Record' | 'Journal' | 'Explore', undefined>;

export type DrawerRoutes = {Tabs: NavigatorScreenParams<TabRoutes> | undefined};

export type StackRoutes = {
  Main: NavigatorScreenParams<DrawerRoutes> | undefined;
  Tour: undefined;
  Settings: undefined;
  Licences: undefined;
  Diagnostics: undefined;

  StationDetail: {stationId: string};
  DataCredits: undefined;

  TrimTrip: {tripId: string};

  TripDetail: {tripId: string};
  /** Without `momentId`, the user picks the point of a new place. */
  PlaceMoment: {tripId: string; momentId?: string};

  Replay: {source: TripSource};
  VideoMaker: {tripId: string};

  Garage: undefined;
  Insights: undefined;
  /** Without `second`, the user picks one of their own trips. */
  Compare: {first: TripSource; second?: TripSource};

  /** Returns to the previous screen once the user is signed in. */
  SignIn: undefined;
  Account: undefined;

  Alerts: undefined;
  WatchedAreas: undefined;
  /** Creates an area when `area` is absent. */
  AreaEditor: {area?: AreaSubscription};

  Friends: undefined;
  SharedTrip: {ownerId: string; tripId: string};
  LinkedTrip: {shareToken: string};
  SharingPreview: {tripId: string};
  SharePhotos: {tripId: string};
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
