import EyeOff from 'lucide-react-native/icons/eye-off';
import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {PersonLabel} from '@/entities/friend/ui/PersonLabel';
import {SaveRouteButton} from '@/entities/shared-trip/ui/SaveRouteButton';
import type {SharedTripSource} from '@/entities/trip/api/fetchSharedTrip';
import type {ScreenProps} from '@/shared/navigation/routes';
import {useAppNavigation, useOpenTab} from '@/shared/navigation/useAppNavigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {IconButton} from '@/shared/ui/IconButton';
import {Screen} from '@/shared/ui/Screen';
import {useSharedTrip} from '../model/useSharedTrip';
import {ReadOnlyTrip} from './ReadOnlyTrip';
import {SharedTripMenu} from './SharedTripMenu';
import {TripPlaceholderScreen} from './TripPlaceholderScreen';

export function SharedTripScreen({route}: ScreenProps<'SharedTrip' | 'LinkedTrip'>): ReactElement {
  const {params} = route;
  const source: SharedTripSource =
    'shareToken' in params ? {kind: 'link', ...params} : {kind: 'shared', ...params};
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const {shared, isUnavailable, error, retry} = useSharedTrip(source);

  if (isUnavailable) {
    return (
      <Screen title="Shared trip">
        <EmptyState
          icon={EyeOff}
          title="This trip isn't available"
          message="Its owner may have stopped sharing it, or deleted it."
          action={{label: 'Explore other trips', onPress: () => openTab('Explore')}}
        />
      </Screen>
    );
  }
  if (!shared) {
    return <TripPlaceholderScreen title="Shared trip" error={error} onRetry={retry} />;
  }

  const {view, owner, hasHiddenEnds} = shared;
  return (
    <ReadOnlyTrip
      view={view}
      hasHiddenEnds={hasHiddenEnds}
      byline={
        <View className="flex-row">
          <PersonLabel profile={owner} isCompact />
        </View>
      }
      actions={
        <>
          {view.bounds && (
            <IconButton
              icon={Play}
              label="Replay"
              isFloating
              onPress={() => navigation.navigate('Replay', {source})}
            />
          )}
          <SaveRouteButton ownerId={owner.userId} tripId={view.id} title={view.title} isFloating />
          <SharedTripMenu shared={shared} source={source} />
        </>
      }
    />
  );
}
