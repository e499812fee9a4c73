import {clsx} from 'clsx';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Trash from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {getCountryName} from '@/domain/format/countries';
import {formatCount, formatNumber} from '@/domain/format/measurements';
import type {CountryCoverage} from '@/domain/stations/countryCoverage';
import {useIsDisconnected} from '@/entities/station/model/useIsStatusStale';
import {useStationCache} from '@/entities/station/model/useStationCache';
import {Button} from '@/shared/ui/Button';
import {CARD_CLASSES} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {IconButton} from '@/shared/ui/IconButton';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Text} from '@/shared/ui/Text';
import {isFullySaved} from '../model/useSavedCountries';

export function describeCountrySize({stationCount, byteCount}: CountryCoverage): string {
  const megabytes = Math.max(0.1, byteCount / 1e6);
  return `${formatCount(stationCount, 'station')} · ${formatNumber(megabytes, 1)} MB`;
}

function useProgressText({localStationCount, stationCount}: CountryCoverage): string {
  const isDisconnected = useIsDisconnected();
  if (useStationCache(state => state.hasWriteFailed)) {
    return "Couldn't save. Free up space on your phone.";
  }
  return isDisconnected
    ? 'Waiting for a connection'
    : `Saving ${formatNumber(localStationCount)} of ${formatCount(stationCount, 'station')}`;
}

interface SavedCountryCardProps {
  coverage: CountryCoverage;
  onRemove: () => void;
}

export function SavedCountryCard({coverage, onRemove}: SavedCountryCardProps): ReactElement {
  const name = getCountryName(coverage.country);
  const isSaved = isFullySaved(coverage);
  const progressText = useProgressText(coverage);
  return (
    <View className={clsx(CARD_CLASSES, 'flex-row items-center gap-3.5 py-2.5 pl-4 pr-2')}>
      <Icon
        as={isSaved ? CircleCheck : CloudDownload}
        size={22}
        color={isSaved ? 'statusAvailable' : 'primaryAction'}
      />
      <View className="flex-1">
        <Text variant="control">{name}</Text>
        <Text variant="caption">{isSaved ? describeCountrySize(coverage) : progressText}</Text>
        {!isSaved && (
          <View className="py-1.5">
            <ProgressBar
              label={`Saving ${name}`}
              fraction={coverage.localStationCount / coverage.stationCount}
            />
          </View>
        )}
      </View>
      {isSaved ? (
        <IconButton
          icon={Trash}
          label={`Remove ${name}`}
          color="foregroundMuted"
          onPress={onRemove}
        />
      ) : (
        <Button
          label="Cancel"
          accessibilityLabel={`Cancel saving ${name}`}
          variant="plain"
          size="small"
          onPress={onRemove}
        />
      )}
    </View>
  );
}
