import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {joinMeasurement, measureDistance} from '@/domain/format/measurements';
import {getRouteEnds} from '@/domain/route/locateOnRoute';
import type {TripView} from '@/domain/trips/tripView';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {DetailList} from '@/entities/trip/ui/DetailList';
import {formatTripTime} from '@/entities/trip/ui/formatTripTime';

/** The start, the places, the charge stops and the finish, in time order. */
export function Itinerary({view}: {view: TripView}): ReactElement {
  const units = useUnits();
  const ends = getRouteEnds(view.route);
  const events = [
    {icon: Navigation, title: 'Start', location: ends?.first},
    ...view.moments
      .filter(moment => moment.kind === 'place')
      .map(({caption, location}) => ({icon: MapPin, title: caption, location})),
    ...view.chargeStops.map(({stationName, location}) => ({
      icon: Zap,
      title: stationName ?? 'Charge stop',
      location,
    })),
    {icon: Flag, title: 'Finish', location: ends?.last},
  ];
  const rows = events
    .flatMap(({location, ...event}) => (location ? {...event, ...location} : []))
    .sort((a, b) => a.t - b.t)
    .map(({icon, title, t, distanceM}) => ({
      icon,
      title,
      subtitle: formatTripTime(t, view),
      value: joinMeasurement(measureDistance(distanceM, units)),
    }));
  return <DetailList title="Along the route" rows={rows} />;
}
