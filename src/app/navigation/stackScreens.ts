import type {ComponentType} from 'react';
import {SignInScreen} from '@/features/account/ui/signIn/SignInScreen';
import {AlertsScreen} from '@/features/alerts/ui/AlertsScreen';
import {DataCreditsScreen} from '@/features/charging/ui/DataCreditsScreen';
import {CompareScreen} from '@/features/compare/ui/CompareScreen';
import {FriendsScreen} from '@/features/friends/ui/FriendsScreen';
import {GarageScreen} from '@/features/garage/ui/GarageScreen';
import {InsightsScreen} from '@/features/insights/ui/InsightsScreen';
import {PlaceMomentScreen} from '@/features/moments/ui/PlaceMomentScreen';
import {ReplayScreen} from '@/features/replay/ui/ReplayScreen';
import {DiagnosticsScreen} from '@/features/settings/ui/DiagnosticsScreen';
import {LicencesScreen} from '@/features/settings/ui/LicencesScreen';
import {SharePhotosScreen} from '@/features/sharing/ui/SharePhotosScreen';
import {SharedTripScreen} from '@/features/sharing/ui/SharedTripScreen';
import {SharingPreviewScreen} from '@/features/sharing/ui/SharingPreviewScreen';
import {TourScreen} from '@/features/tour/ui/TourScreen';
import {TrimTripScreen} from '@/features/trip-track/ui/TrimTripScreen';
import {VideoMakerScreen} from '@/features/video/ui/VideoMakerScreen';
import {AreaEditorScreen} from '@/features/watched-areas/ui/AreaEditorScreen';
import {WatchedAreasScreen} from '@/features/watched-areas/ui/WatchedAreasScreen';
import type {ScreenProps, StackRoutes} from '@/shared/navigation/routes';
import {AccountScreen} from '../screens/AccountScreen';
import {SettingsScreen} from '../screens/SettingsScreen';
import {StationDetailScreen} from '../screens/StationDetailScreen';
import {TripDetailScreen} from '../screens/TripDetailScreen';
import {MainDrawer} from './MainDrawer';

export const stackScreens: {[Name in keyof StackRoutes]: ComponentType<ScreenProps<Name>>} = {
  Main: MainDrawer,
  Tour: TourScreen,
  Settings: SettingsScreen,
  Licences: LicencesScreen,
  Diagnostics: DiagnosticsScreen,
  StationDetail: StationDetailScreen,
  DataCredits: DataCreditsScreen,
  TrimTrip: TrimTripScreen,
  TripDetail: TripDetailScreen,
  PlaceMoment: PlaceMomentScreen,
  Replay: ReplayScreen,
  VideoMaker: VideoMakerScreen,
  Garage: GarageScreen,
  Insights: InsightsScreen,
  Compare: CompareScreen,
  SignIn: SignInScreen,
  Account: AccountScreen,
  Alerts: AlertsScreen,
  WatchedAreas: WatchedAreasScreen,
  AreaEditor: AreaEditorScreen,
  Friends: FriendsScreen,
  SharedTrip: SharedTripScreen,
  LinkedTrip: SharedTripScreen,
  SharingPreview: SharingPreviewScreen,
  SharePhotos: SharePhotosScreen,
};
