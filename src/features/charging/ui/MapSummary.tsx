import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatCount} from '@/domain/format/measurements';
import {computeDistanceM} from '@/domain/geo/coordinates';
import {useUserPosition} from '@/entities/station/model/userPosition';
import {StationRow} from '@/entities/station/ui/StationRow';
import type {Action} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import type {ChargingScreenModel} from '../model/useChargingScreen';
import {useEmptyNotice} from '../model/useEmptyNotice';
import {describeNarrowedCount} from '../model/useStationList';
import {PanelHeader} from './PanelHeader';

/** Without a position, a wider view has no meaningful nearest station. */
const MIN_LOCAL_ZOOM = 10;

interface NoticeRowProps {
  icon: LucideIcon;
  message: string;
  action?: Action;
}

function NoticeRow({icon, message, action}: NoticeRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 py-2">
      {!action && <Icon as={icon} color="foregroundMuted" />}
      <Text variant="caption" className="flex-1">
        {message}
      </Text>
      {action && <Button {...action} size="small" />}
    </View>
  );
}

function SkeletonRow(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading stations" className="gap-2.5">
      <View className="h-4 w-3/5 rounded-full bg-cardMuted" />
      <View className="h-3 w-4/5 rounded-full bg-cardMuted" />
    </View>
  );
}

/** The collapsed panel: how many stations are in view and the nearest one, or why there are none. */
export function MapSummary({model}: {model: ChargingScreenModel}): ReactElement {
  const {results} = model;
  const {nearestStation, visibleCount, narrowedStations} = results;
  const position = useUserPosition();
  const emptyNotice = useEmptyNotice(results, model);
  const notice = (narrowedStations?.length ?? visibleCount) === 0 ? emptyNotice : null;

  function getTitle(): string {
    if (notice) {
      return notice === 'loading' ? 'Finding stations…' : notice.title;
    }
    const countText = visibleCount > 0 ? formatCount(visibleCount, 'station') : 'No stations';
    return describeNarrowedCount(results) ?? `${countText} here`;
  }

  function renderRow(): ReactElement {
    if (notice && notice !== 'loading') {
      return <NoticeRow {...notice} />;
    }
    if (model.offersLocation && !narrowedStations && results.viewport.zoom < MIN_LOCAL_ZOOM) {
      const action = {label: 'Near me', onPress: model.locateUser};
      return (
        <NoticeRow
          icon={LocateFixed}
          message="Share your location to see the nearest chargers."
          action={action}
        />
      );
    }
    return notice || !nearestStation ? (
      <SkeletonRow />
    ) : (
      <StationRow
        station={nearestStation}
        distanceM={position ? computeDistanceM(position, nearestStation) : undefined}
        filter={results.filter}
        maxLineCount={1}
        onPress={() => model.openStation(nearestStation)}
      />
    );
  }

  return (
    <>
      <PanelHeader title={getTitle()} model={model} />
      <View className="-mt-1 min-h-[68px] justify-center px-5">{renderRow()}</View>
    </>
  );
}
