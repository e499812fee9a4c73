import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import type {ChargeSite} from '@/domain/energy/chargeSuggestions';
import type {LatLon} from '@/domain/geo/coordinates';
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

/** Logs a new charge on a trip that is being recorded. */
export function ChargeStopSheet(props: ChargeStopSheetProps): ReactElement | null {
  const {isOpen, tripId, position, onClose} = props;
  const container = useAppContainer();
  const trip = useRecord(container.repositories.trips, tripId);
  const [lookup, setLookup] = useState<{site: ChargeSite | null} | null>(null);

  const findSite = useEffectEvent(async () =>
    position && trip ? findCachedChargeSite(container, position, trip.vehicleId) : null,
  );
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    let isCurrent = true;
    // An unreadable station cache must not keep the user from logging the charge.
    void findSite()
      .catch(() => null)
      .then(site => isCurrent && setLookup({site}));
    return () => {
      isCurrent = false;
      setLookup(null);
    };
  }, [isOpen]);

  return trip ? (
    <ChargeStopFormSheet
      isOpen={isOpen && lookup !== null}
      parts={[trip]}
      site={lookup?.site}
      onClose={onClose}
    />
  ) : null;
}
