import type {ReactElement} from 'react';
import {View} from 'react-native';
import {getCardReference, type SharedTripCard} from '@/domain/sharing/sharedTrip';
import {PersonLabel} from '@/entities/friend/ui/PersonLabel';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {TripCard} from '@/entities/trip/ui/TripCard';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {SaveRouteButton} from './SaveRouteButton';

export function SharedTripRow({card}: {card: SharedTripCard}): ReactElement {
  const navigation = useAppNavigation();
  const units = useUnits();
  const reference = getCardReference(card);
  const {title, activity, stats} = card;
  const summary = {...card, ...stats};
  return (
    <View>
      <View className="min-h-11 flex-row items-center pl-1">
        <PersonLabel profile={card.owner} isCompact />
        <SaveRouteButton {...reference} title={title} />
      </View>
      <TripCard
        trip={{title, activity, summary}}
        units={units}
        coverUri={card.coverUri}
        onPress={() => navigation.navigate('SharedTrip', reference)}
      />
    </View>
  );
}
