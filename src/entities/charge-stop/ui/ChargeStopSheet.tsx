import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import type {ChargeSite} from '@/domain/energy/chargeSuggestions';
import type {LatLon} from '@/domain/geo/coordinates';
import {findCountries} from '@/domain/track/findCountries';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useRecord} from '@/shared/storage/useRecords';
import {findCachedChargeSite} from '../model/findCachedChargeSite';
import {ChargeStopFormSheet} from './ChargeStopFormSheet';

interface ChargeStopSheetProps {
  isOpen: boolean;
  tripId: string;
  /** Where the vehicle is. A cached station there prefills the form. */
  position?: LatLon | null;
  onClose: () => void;
}

interface Lookup {
  site: ChargeSite | null;
  countries: string[];
}

/** Logs a new charge on a trip that is being recorded. */
export function ChargeStopSheet(props: ChargeStopSheetProps): ReactElement | null {
  const {isOpen, tripId, position, onClose} = props;
  const container = useAppContainer();
  const trip = useRecord(container.repositories.trips, tripId);
  const [lookup, setLookup] = useState<Lookup | null>(null);

  const lookUpPosition = useEffectEvent(async (): Promise<Lookup> => {
    if (!position || !trip) {
      return {site: null, countries: []};
    }
    // An unreadable station cache must not keep the user from logging the charge.
    const site = await findCachedChargeSite(container, position, trip.vehicleId).catch(() => null);
    return {site, countries: findCountries([position])};
  });
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    let isCurrent = true;
    void lookUpPosition().then(result => isCurrent && setLookup(result));
    return () => {
      isCurrent = false;
      setLookup(null);
    };
  }, [isOpen]);

  return trip ? (
    <ChargeStopFormSheet
      isOpen={isOpen && lookup !== null}
      // A running trip has no countries yet, and the form derives its currency from them.
      parts={[{...trip, summary: {...trip.summary, countries: lookup?.countries ?? []}}]}
      site={lookup?.site}
      onClose={onClose}
    />
  ) : null;
}
