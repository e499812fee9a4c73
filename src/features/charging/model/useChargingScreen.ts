import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {Keyboard} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {Station} from '@/domain/stations/station';
import {intersectsBounds} from '@/domain/stations/tileGeometry';
import {useStationCache} from '@/entities/station/model/useStationCache';
import {useBackButton} from '@/shared/lib/useBackButton';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import type {NoticeActions} from './useEmptyNotice';
import {useLocation} from './useLocation';
import {useMapCamera, type MapCamera} from './useMapCamera';
import {useStationResults, type StationResults} from './useStationResults';

export interface ChargingScreenModel extends NoticeActions {
  camera: MapCamera;
  results: StationResults;
  searchText: string;
  isListShown: boolean;
  /** Whether the location permission has not been asked for yet. */
  offersLocation: boolean;
  setSearchText(text: string): void;
  setIsListShown(isListShown: boolean): void;
  toggleFavorites(): void;
  locateUser(): Promise<void>;
  /** Moves the map to the filter's countries when none of them is in view. */
  showFilterCountries(): void;
  openStation(station: Pick<Station, 'id'>): void;
}

export function useChargingScreen(controlsHeight: number): ChargingScreenModel {
  const navigation = useAppNavigation();
  const isScreenFocused = useIsFocused();
  const [searchText, setSearchText] = useState('');
  const [isFavoritesOnly, setIsFavoritesOnly] = useState(false);
  const [isListShown, setIsListShown] = useState(false);
  const location = useLocation(isScreenFocused);
  const camera = useMapCamera(useSafeAreaFrame());
  const manifestTiles = useStationCache(state => state.manifest?.tiles) ?? [];
  const query = searchText.trim();
  const {viewport} = camera;
  const results = useStationResults({
    query,
    isFavoritesOnly,
    viewport,
    controlsHeight,
    isScreenFocused,
  });

  function showMap(): void {
    Keyboard.dismiss();
    setIsListShown(false);
    camera.showAll(results.narrowedStations ?? []);
  }
  useBackButton(isScreenFocused && isListShown, showMap);

  const openStation = useCallback(
    ({id}: Pick<Station, 'id'>) => {
      Keyboard.dismiss();
      navigation.navigate('StationDetail', {stationId: id});
    },
    [navigation],
  );

  return {
    camera,
    results,
    searchText,
    isListShown,
    offersLocation: location.permission === 'requestable',
    openStation,
    setSearchText(text) {
      setSearchText(text);
      setIsListShown(isListShown || text !== '');
    },
    setIsListShown: isShown => (isShown ? setIsListShown(true) : showMap()),
    toggleFavorites() {
      setIsFavoritesOnly(!isFavoritesOnly);
      if (!isFavoritesOnly && !isListShown) {
        camera.showAll(results.favorites.stations);
      }
    },
    async locateUser() {
      const position = await location.locateUser();
      if (position) {
        camera.showPosition(position);
      }
    },
    showFilterCountries() {
      const areas = manifestTiles
        .filter(tile => results.filter.countries?.includes(tile.country))
        .map(tile => tile.bounds);
      if (!areas.some(area => intersectsBounds(area, viewport.bounds))) {
        camera.showAll([], areas);
      }
    },
    clearQuery: () => setSearchText(''),
    showAllStations: () => setIsFavoritesOnly(false),
    showCoverage() {
      setIsListShown(false);
      camera.showAll(
        [],
        manifestTiles.map(tile => tile.bounds),
      );
    },
  };
}
