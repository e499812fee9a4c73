import {useMemo, useState, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {useTripView} from '@/entities/trip/model/useTripView';
import type {TripSource} from '@/shared/navigation/tripSource';
import {Button} from '@/shared/ui/Button';
import {ErrorState} from '@/shared/ui/ErrorState';
import {MapPanelLayout} from '@/shared/ui/map/MapPanelLayout';
import {Screen} from '@/shared/ui/Screen';
import {SkeletonList} from '@/shared/ui/SkeletonList';
import {Text} from '@/shared/ui/Text';
import type {ViewPair} from '../model/sides';
import {CompareLegend} from './CompareLegend';
import {CompareMap} from './CompareMap';
import {ComparisonTable} from './ComparisonTable';
import {ElevationComparison} from './ElevationComparison';

interface TripComparisonProps {
  first: TripSource;
  second: TripSource;
  onChangeSecond: () => void;
}

export function TripComparison({first, second, onChangeSecond}: TripComparisonProps): ReactElement {
  const units = useUnits();
  const insets = useSafeAreaInsets();
  const firstState = useTripView(first);
  const secondState = useTripView(second);
  const [focusedIndex, setFocusedIndex] = useState<number | null>(null);
  const views = useMemo<ViewPair | null>(
    () => firstState.view && secondState.view && [firstState.view, secondState.view],
    [firstState.view, secondState.view],
  );

  if (!views) {
    const {error, retry} = firstState.error ? firstState : secondState;
    return (
      <Screen title="Compare">
        {error ? (
          <ErrorState title="We can't compare these trips" message={error} onRetry={retry} />
        ) : (
          <SkeletonList label="Loading both trips" />
        )}
      </Screen>
    );
  }
  return (
    <MapPanelLayout
      panelFraction={0.6}
      map={<CompareMap views={views} focusedIndex={focusedIndex} />}>
      <ScrollView>
        <View className="gap-3 px-4" style={{paddingBottom: insets.bottom + 16}}>
          <View className="-mb-1 flex-row items-center justify-between pl-1">
            <Text variant="header" role="heading">
              Compare
            </Text>
            <Button
              label="Change B"
              accessibilityLabel="Change trip B"
              variant="plain"
              size="small"
              onPress={onChangeSecond}
            />
          </View>
          <CompareLegend views={views} focusedIndex={focusedIndex} onFocus={setFocusedIndex} />
          <ComparisonTable views={views} units={units} />
          <ElevationComparison views={views} units={units} />
        </View>
      </ScrollView>
    </MapPanelLayout>
  );
}
