import ListChecks from 'lucide-react-native/icons/list-checks';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import type {Activity} from '@/domain/trips/trip';
import {ACTIVITY_CHOICES} from '@/shared/ui/activityIcons';
import {ChoiceChips, type Choice} from '@/shared/ui/ChoiceChips';
import {IconButton} from '@/shared/ui/IconButton';

interface JournalToolbarProps {
  activity: Activity | null;
  onChangeActivity: (activity: Activity | null) => void;
  /** Absent in selection mode. */
  onStartSelection?: () => void;
}

const CHOICES: Choice<Activity | null>[] = [{value: null, label: 'All'}, ...ACTIVITY_CHOICES];

export function JournalToolbar(props: JournalToolbarProps): ReactElement {
  const {activity, onChangeActivity, onStartSelection} = props;
  return (
    <View className="flex-row items-center pt-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-4">
        <ChoiceChips
          label="Activity"
          choices={CHOICES}
          value={activity}
          onChange={onChangeActivity}
        />
      </ScrollView>
      {onStartSelection && (
        <View className="border-l border-divider pl-1 pr-2">
          <IconButton
            icon={ListChecks}
            label="Select trips"
            color="primaryAction"
            onPress={onStartSelection}
          />
        </View>
      )}
    </View>
  );
}
