import {useMemo} from 'react';
import {getCountryName} from '@/domain/format/countries';
import {
  fitsSavedBudget,
  listCountryCoverage,
  type CountryCoverage,
} from '@/domain/stations/countryCoverage';
import {getStationCache} from '@/entities/station/model/stationCache';
import {useStationCache} from '@/entities/station/model/useStationCache';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useConfirm} from '@/shared/ui/sheet/useConfirm';
import {useToast} from '@/shared/ui/Toast';
import {useChargingPreference, useSaveChargingPreferences} from './useChargingPreferences';

export interface SavedCountries {
  saved: CountryCoverage[];
  unsaved: CountryCoverage[];
  saveCountry(country: string): void;
  /** Stops a download at once, and asks before it removes a complete country. */
  removeCountry(coverage: CountryCoverage): Promise<void>;
}

export function isFullySaved({stationCount, localStationCount}: CountryCoverage): boolean {
  return localStationCount === stationCount;
}

export function useSavedCountries(): SavedCountries {
  const cache = getStationCache(useAppContainer());
  const manifestTiles = useStationCache(state => state.manifest?.tiles);
  const storedTiles = useStationCache(state => state.storedTiles);
  const savedCountries = useChargingPreference('savedCountries');
  const savePreferences = useSaveChargingPreferences();
  const confirm = useConfirm();
  const showToast = useToast();
  const coverages = useMemo(
    () => listCountryCoverage(manifestTiles ?? [], storedTiles),
    [manifestTiles, storedTiles],
  );

  return {
    saved: coverages.filter(({country}) => savedCountries.includes(country)),
    unsaved: coverages.filter(({country}) => !savedCountries.includes(country)),
    saveCountry(country) {
      if (fitsSavedBudget(manifestTiles ?? [], [...savedCountries, country])) {
        savePreferences({savedCountries: [...savedCountries, country]});
      } else {
        showToast({
          message: `${getCountryName(country)} doesn't fit. Remove another country first.`,
        });
      }
    },
    async removeCountry(coverage) {
      const {country} = coverage;
      const isConfirmed =
        !isFullySaved(coverage) ||
        (await confirm({
          title: `Remove ${getCountryName(country)}?`,
          message: 'Its stations will need a connection again. Your favorites stay on this phone.',
          confirmLabel: 'Remove',
          isDestructive: true,
        }));
      if (isConfirmed) {
        const tiles = (manifestTiles ?? []).filter(tile => tile.country === country);
        savePreferences({savedCountries: savedCountries.filter(other => other !== country)});
        await cache.updateTiles(
          [],
          tiles.map(tile => tile.id),
        );
      }
    },
  };
}
