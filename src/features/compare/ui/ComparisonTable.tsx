import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {joinMeasurement, type Units} from '@/domain/format/measurements';
import {compareStats, type ComparedValue} from '@/domain/insights/compareStats';
import {usePalette} from '@/shared/theme/ThemeScope';
import {Card} from '@/shared/ui/Card';
import {Text} from '@/shared/ui/Text';
import {SIDES, type ViewPair} from '../model/sides';

function Figure({measurement}: ComparedValue): ReactElement {
  return (
    <Text variant="subheader" maxFontSizeMultiplier={1.3}>
      {measurement.value}
      <Text variant="caption">{` ${measurement.unit}`.trimEnd()}</Text>
    </Text>
  );
}

/** The two bars grow outwards from the middle. */
function Bar({fraction, sideIndex}: {fraction: number; sideIndex: number}): ReactElement {
  const backgroundColor = usePalette()[SIDES[sideIndex].color];
  return (
    <View
      className={clsx('h-1.5 flex-1 rounded-full bg-cardMuted', sideIndex === 0 && 'items-end')}>
      <View
        className="h-full rounded-full"
        style={{width: `${fraction * 100}%`, backgroundColor}}
      />
    </View>
  );
}

export function ComparisonTable({views, units}: {views: ViewPair; units: Units}): ReactElement {
  return (
    <Card className="gap-3.5">
      {compareStats(views[0].stats, views[1].stats, units).map(({label, first, second}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: A ${joinMeasurement(first.measurement)}, B ${joinMeasurement(second.measurement)}`}
          className="gap-1">
          <View className="flex-row items-center gap-1">
            <View className="flex-1">
              <Figure {...first} />
            </View>
            <Text variant="label" className="max-w-[30%] text-center">
              {label}
            </Text>
            <View className="flex-1 items-end">
              <Figure {...second} />
            </View>
          </View>
          <View className="flex-row gap-1">
            <Bar fraction={first.fraction} sideIndex={0} />
            <Bar fraction={second.fraction} sideIndex={1} />
          </View>
        </View>
      ))}
    </Card>
  );
}
