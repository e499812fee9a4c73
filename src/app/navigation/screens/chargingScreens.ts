import {DataCreditsScreen} from '@/features/charging/ui/DataCreditsScreen';
import {StationDetailScreen} from '../../screens/StationDetailScreen';
import type {StackScreens} from '../stackScreens';

export const chargingScreens: StackScreens = {
  StationDetail: StationDetailScreen,
  DataCredits: DataCreditsScreen,
};
