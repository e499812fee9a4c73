import type {LucideIcon} from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';
import Mountain from 'lucide-react-native/icons/mountain';
import SportShoe from 'lucide-react-native/icons/sport-shoe';
import {ACTIVITY_LABELS} from '@/domain/format/labels';
import {ACTIVITIES, type Activity} from '@/domain/trips/trip';
import type {Choice} from './ChoiceChips';

export const ACTIVITY_ICONS: Record<Activity, LucideIcon> = {
  driving: Car,
  cycling: Bike,
  running: SportShoe,
  walking: Footprints,
  hiking: Mountain,
};

export const ACTIVITY_CHOICES: Choice<Activity>[] = ACTIVITIES.map(activity => ({
  value: activity,
  label: ACTIVITY_LABELS[activity],
  icon: ACTIVITY_ICONS[activity],
}));
