import {AlertsScreen} from '@/features/alerts/ui/AlertsScreen';
import {AreaEditorScreen} from '@/features/watched-areas/ui/AreaEditorScreen';
import {WatchedAreasScreen} from '@/features/watched-areas/ui/WatchedAreasScreen';
import type {StackScreens} from '../stackScreens';

export const alertScreens: StackScreens = {
  Alerts: AlertsScreen,
  WatchedAreas: WatchedAreasScreen,
  AreaEditor: AreaEditorScreen,
};
