import type {ReactElement} from 'react';
import type {ScreenProps} from '@/shared/navigation/routes';
import {CompareTripPicker} from './CompareTripPicker';
import {TripComparison} from './TripComparison';

export function CompareScreen({route, navigation}: ScreenProps<'Compare'>): ReactElement {
  const {first, second} = route.params;
  return second ? (
    <TripComparison
      first={first}
      second={second}
      onChangeSecond={() => navigation.setParams({second: undefined})}
    />
  ) : (
    <CompareTripPicker
      first={first}
      onPick={tripId => navigation.setParams({second: {kind: 'own', tripId}})}
    />
  );
}
