import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {AccountRoutes} from './accountRoutes';
import type {AlertRoutes} from './alertRoutes';
import type {ChargingRoutes} from './chargingRoutes';
import type {InsightRoutes} from './insightRoutes';
import type {JournalRoutes} from './journalRoutes';
import type {PlaybackRoutes} from './playbackRoutes';
import type {RecordingRoutes} from './recordingRoutes';
import type {SharingRoutes} from './sharingRoutes';

export type TabRoutes = Record<'Charge' | 'Record' | 'Journal' | 'Explore', undefined>;

export type DrawerRoutes = {Tabs: NavigatorScreenParams<TabRoutes> | undefined};

export type StackRoutes = {
  Main: NavigatorScreenParams<DrawerRoutes> | undefined;
  Tour: undefined;
  Settings: undefined;
  Licences: undefined;
  Diagnostics: undefined;
} & AccountRoutes &
  AlertRoutes &
  ChargingRoutes &
  InsightRoutes &
  JournalRoutes &
  PlaybackRoutes &
  RecordingRoutes &
  SharingRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
