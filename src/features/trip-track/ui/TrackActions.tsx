import FileUp from 'lucide-react-native/icons/file-up';
import Scissors from 'lucide-react-native/icons/scissors';
import {useState, type ReactElement} from 'react';
import {ACTIVITY_LABELS} from '@/domain/format/labels';
import {isJourney} from '@/domain/journeys/journey';
import type {Activity} from '@/domain/trips/trip';
import {useTrip} from '@/entities/trip/model/useTrips';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {ACTIVITY_CHOICES, ACTIVITY_ICONS} from '@/shared/ui/activityIcons';
import {ChoiceChips} from '@/shared/ui/ChoiceChips';
import {ListRow} from '@/shared/ui/ListRow';
import {TaskProgress} from '@/shared/ui/TaskProgress';
import {useToast} from '@/shared/ui/Toast';
import {changeTripActivity, exportTrip} from '../model/editTrack';
import {useTrackTask} from '../model/useTrackTask';

interface TrackActionsProps {
  tripId: string;
  /** Closes the menu that holds these rows. */
  onDone: () => void;
}

/** Rows for a trip's menu. A journey has no track of its own, so it can only be exported. */
export function TrackActions({tripId, onDone}: TrackActionsProps): ReactElement | null {
  const container = useAppContainer();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const {trip, parts} = useTrip(tripId);
  const {progress, runTask} = useTrackTask();
  const [isChoosingActivity, setIsChoosingActivity] = useState(false);
  if (!trip) {
    return null;
  }
  if (progress) {
    return <TaskProgress {...progress} />;
  }

  const openTrim = (): void => {
    onDone();
    navigation.navigate('TrimTrip', {tripId});
  };

  const changeActivity = async (activity: Activity): Promise<void> => {
    if (activity === trip.activity) {
      setIsChoosingActivity(false);
    } else if (
      await runTask('Changing the activity', control =>
        changeTripActivity(container, trip, activity, control),
      )
    ) {
      showToast({message: `Changed to ${activity}. The figures are up to date.`});
      onDone();
    }
  };

  const exportGpx = async (): Promise<void> => {
    if (
      await runTask('Preparing the GPX file', control =>
        exportTrip(container, trip, parts, control),
      )
    ) {
      onDone();
    }
  };

  return (
    <>
      {!isJourney(trip) && (
        <>
          <ListRow icon={Scissors} title="Trim" onPress={openTrim} />
          <ListRow
            icon={ACTIVITY_ICONS[trip.activity]}
            title="Change activity"
            subtitle={ACTIVITY_LABELS[trip.activity]}
            onPress={() => setIsChoosingActivity(!isChoosingActivity)}
          />
        </>
      )}
      {isChoosingActivity && (
        <ChoiceChips
          label="Activity"
          choices={ACTIVITY_CHOICES}
          value={trip.activity}
          onChange={changeActivity}
        />
      )}
      <ListRow
        icon={FileUp}
        title="Export GPX"
        subtitle="The whole route, with its start and end"
        onPress={exportGpx}
      />
    </>
  );
}
