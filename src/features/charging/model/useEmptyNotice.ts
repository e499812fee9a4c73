import type {LucideIcon} from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Heart from 'lucide-react-native/icons/heart';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useStore} from 'zustand';
import {getCountryName} from '@/domain/format/countries';
import {joinNames, listCountryCoverage} from '@/domain/stations/countryCoverage';
import {listFilterLabels} from '@/domain/stations/stationFilter';
import {useStationCache} from '@/entities/station/model/useStationCache';
import {describeApiError} from '@/shared/api/apiClient';
import {useAppContainer, useIsOnline} from '@/shared/container/useAppContainer';
import type {Action} from '@/shared/ui/Banner';
import {getStationSync} from './stationSync';
import {useCoverageText} from './useCachedMatches';
import {useStationFilter} from './useStationFilter';
import type {StationResults} from './useStationResults';

export interface Notice {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: Action;
}

export interface NoticeActions {
  clearQuery(): void;
  showAllStations(): void;
  showCoverage(): void;
}

const MAX_NAMED_COUNTRY_COUNT = 5;

/** Returns why there are no stations to show, `loading`, or null when the view is simply empty. */
export function useEmptyNotice(
  results: StationResults,
  actions: NoticeActions,
): Notice | 'loading' | null {
  const {query, isFavoritesOnly, isIncomplete, isCovered} = results;
  const sync = getStationSync(useAppContainer());
  const error = useStore(sync.store, state => state.error);
  const isOnline = useIsOnline();
  const {manifest, tiles, isRestored} = useStationCache(state => state);
  const coverageText = useCoverageText();
  const {clearFilter} = useStationFilter();
  const labels = listFilterLabels(results.filter);
  const canLoadMore = !isRestored || (isOnline && error === null);

  function buildNoMatchNotice(): Notice {
    const scope = isFavoritesOnly ? 'your favorites' : coverageText;
    const sentences = [
      query && `Nothing found for “${query}” in ${scope}.`,
      labels.length > 0 && `Your filters: ${labels.join(', ')}.`,
    ];
    return {
      icon: SearchX,
      title: 'No stations match',
      message: sentences.filter(Boolean).join(' '),
      action:
        labels.length > 0
          ? {label: 'Clear filters', onPress: clearFilter}
          : {label: 'Clear search', onPress: actions.clearQuery},
    };
  }

  function buildNoCoverageNotice(): Notice {
    const names = listCountryCoverage(manifest?.tiles ?? [], tiles).map(({country}) =>
      getCountryName(country),
    );
    const namedCountries = names.slice(0, MAX_NAMED_COUNTRY_COUNT);
    const phrase = joinNames(
      names.length > namedCountries.length ? [...namedCountries, 'more'] : names,
    );
    return {
      icon: MapPinOff,
      title: 'No station data here yet',
      message: phrase
        ? `Wayvolt covers ${phrase}.`
        : 'No operator has sent us its stations so far.',
      action: phrase ? {label: 'Coverage', onPress: actions.showCoverage} : undefined,
    };
  }

  if (isFavoritesOnly && query === '') {
    return {
      icon: Heart,
      title: 'No favorites yet',
      message: 'Tap the heart on a station to keep it here, even offline.',
      action: {label: 'Show all', onPress: actions.showAllStations},
    };
  }
  if (isFavoritesOnly || (query !== '' && coverageText !== '' && !(isIncomplete && canLoadMore))) {
    return buildNoMatchNotice();
  }
  if (!isCovered && query === '') {
    return buildNoCoverageNotice();
  }
  if (isIncomplete && canLoadMore) {
    return 'loading';
  }
  if (isIncomplete && !isOnline) {
    return {
      icon: WifiOff,
      title: "You're offline",
      message: "This area isn't saved on your phone. Its stations appear once you're connected.",
    };
  }
  if (isIncomplete) {
    return {
      icon: CloudAlert,
      title: "Couldn't load stations",
      message: describeApiError(error),
      action: {label: 'Retry', onPress: sync.retry},
    };
  }
  if (coverageText === '') {
    return buildNoCoverageNotice();
  }
  // A match outside the view is more use than a notice.
  return labels.length > 0 && !results.nearestStation ? buildNoMatchNotice() : null;
}
