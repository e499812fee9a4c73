import type {LucideIcon} from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import RouteOff from 'lucide-react-native/icons/route-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatNumber} from '@/domain/format/measurements';
import {ListRow} from '@/shared/ui/ListRow';
import type {WorkoutOutcome} from '../model/importWorkouts';

const OUTCOME_ROWS: {outcome: WorkoutOutcome; icon: LucideIcon; text: string; hint?: string}[] = [
  {outcome: 'imported', icon: CircleCheck, text: 'imported'},
  {outcome: 'duplicate', icon: Copy, text: 'already in your journal'},
  {outcome: 'no-route', icon: RouteOff, text: 'without a route'},
  {outcome: 'too-long', icon: TriangleAlert, text: 'with too many points for one trip'},
  {
    outcome: 'failed',
    icon: TriangleAlert,
    text: 'not imported',
    hint: "Check your phone's free space and import again.",
  },
];

export function HealthImportSummary({outcomes}: {outcomes: WorkoutOutcome[]}): ReactElement {
  return (
    <View className="gap-2">
      {OUTCOME_ROWS.map(({outcome, icon, text, hint}) => {
        const count = outcomes.filter(other => other === outcome).length;
        const title = `${formatNumber(count)} ${text}`;
        return count > 0 || outcome === 'imported' ? (
          <ListRow key={outcome} icon={icon} title={title} subtitle={hint} />
        ) : null;
      })}
    </View>
  );
}
