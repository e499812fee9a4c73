import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {formatCount} from '@/domain/format/measurements';
import {countSelectedStations} from '@/domain/stations/stationSelection';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {Button} from '@/shared/ui/Button';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import {getStationSync} from '../model/stationSync';
import {useCachedMatches} from '../model/useCachedMatches';
import {useStationFilter} from '../model/useStationFilter';
import type {StationResults} from '../model/useStationResults';
import {FilterFields} from './FilterFields';

interface FilterSheetProps {
  isOpen: boolean;
  results: StationResults;
  onClose: () => void;
}

/** Each change applies at once, so closing the sheet in any way keeps it. */
export function FilterSheet({isOpen, results, onClose}: FilterSheetProps): ReactElement {
  const {clearFilter} = useStationFilter();
  const matchCount = countSelectedStations(useCachedMatches(results.matcher, isOpen));
  const isDownloading = useStore(
    getStationSync(useAppContainer()).store,
    state => isOpen && state.isDownloading,
  );
  const emptyLabel = isDownloading ? 'Finding stations…' : 'No stations match';

  return (
    <Sheet
      isOpen={isOpen}
      title="Filters"
      onClose={onClose}
      headerAction={<Button label="Reset" variant="plain" size="small" onPress={clearFilter} />}
      footer={
        <Button
          label={matchCount > 0 ? `Show ${formatCount(matchCount, 'station')}` : emptyLabel}
          variant={matchCount > 0 ? 'primary' : 'secondary'}
          onPress={onClose}
        />
      }>
      <FilterFields results={results} />
    </Sheet>
  );
}
