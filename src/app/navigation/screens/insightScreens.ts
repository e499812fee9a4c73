import {CompareScreen} from '@/features/compare/ui/CompareScreen';
import {GarageScreen} from '@/features/garage/ui/GarageScreen';
import {InsightsScreen} from '@/features/insights/ui/InsightsScreen';
import type {StackScreens} from '../stackScreens';

export const insightScreens: StackScreens = {
  Garage: GarageScreen,
  Insights: InsightsScreen,
  Compare: CompareScreen,
};
