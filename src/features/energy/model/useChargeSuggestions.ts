import {useQuery} from '@tanstack/react-query';
import {array, object, string} from 'yup';
import {useStore} from 'zustand';
import type {ChargeStop} from '@/domain/energy/chargeStop';
import {
  findLongStops,
  isSuggestionLogged,
  type ChargeSuggestion,
} from '@/domain/energy/chargeSuggestions';
import type {Route} from '@/domain/track/track';
import type {Trip} from '@/domain/trips/trip';
import {findCachedChargeSite} from '@/entities/charge-stop/model/findCachedChargeSite';
import {defineSingleton, type AppContainer} from '@/shared/container/appContainer';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useSaveAction} from '@/shared/lib/useSaveAction';

interface ChargeSuggestions {
  suggestions: ChargeSuggestion[];
  dismissSuggestion: (suggestion: ChargeSuggestion) => void;
}

const MAX_DISMISSED_COUNT = 1_000;

const getDismissalStore = defineSingleton(({database}) =>
  database.createDeviceStore(
    'dismissedChargeSuggestions',
    object({keys: array(string().required()).default([])}),
  ),
);

function getSuggestionKey({stationId, startAt}: ChargeSuggestion): string {
  return `${stationId}@${startAt}`;
}

async function findSuggestions(
  container: AppContainer,
  drive: Trip,
  route: Route,
): Promise<ChargeSuggestion[]> {
  const suggestions: ChargeSuggestion[] = [];
  for (const stop of findLongStops(route)) {
    const site = await findCachedChargeSite(container, stop, drive.vehicleId);
    if (site) {
      suggestions.push({...site, startAt: stop.startAt, endAt: stop.endAt});
    }
  }
  return suggestions;
}

/** Returns the drive's long stops at a station that are neither logged nor dismissed. */
export function useChargeSuggestions(
  drive: Trip,
  route: Route,
  chargeStops: readonly ChargeStop[],
): ChargeSuggestions {
  const container = useAppContainer();
  const runSave = useSaveAction();
  const dismissalStore = getDismissalStore(container);
  const dismissedKeys = useStore(dismissalStore, state => state.keys);
  const {data = []} = useQuery({
    queryKey: ['charge-suggestions', drive.id, drive.summary.trackRevision, drive.vehicleId],
    queryFn: () => findSuggestions(container, drive, route),
    networkMode: 'always',
    gcTime: 0,
  });
  return {
    suggestions: data.filter(
      suggestion =>
        !dismissedKeys.includes(getSuggestionKey(suggestion)) &&
        !isSuggestionLogged(suggestion, chargeStops),
    ),
    dismissSuggestion(suggestion) {
      const keys = [...dismissedKeys, getSuggestionKey(suggestion)].slice(-MAX_DISMISSED_COUNT);
      void runSave(dismissalStore.save({keys}));
    },
  };
}
