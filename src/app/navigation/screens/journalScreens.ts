import {PlaceMomentScreen} from '@/features/moments/ui/PlaceMomentScreen';
import {TripDetailScreen} from '../../screens/TripDetailScreen';
import type {StackScreens} from '../stackScreens';

export const journalScreens: StackScreens = {
  TripDetail: TripDetailScreen,
  PlaceMoment: PlaceMomentScreen,
};
