import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {ACTIVITY_LABELS} from '@/domain/format/labels';
import {ACTIVITIES, type Activity} from '@/domain/trips/trip';
import {ACTIVITY_ICONS} from '@/shared/ui/activityIcons';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';

interface ActivityPickerProps {
  value: Activity;
  onChange: (activity: Activity) => void;
}

export function ActivityPicker({value, onChange}: ActivityPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Activity" className="-mx-1 flex-row">
      {ACTIVITIES.map(activity => {
        const isSelected = activity === value;
        return (
          <Pressable
            key={activity}
            role="radio"
            aria-label={ACTIVITY_LABELS[activity]}
            aria-checked={isSelected}
            onPress={() => onChange(activity)}
            className="flex-1 items-center gap-1.5 active:opacity-70">
            <View
              className={clsx(
                'size-14 items-center justify-center rounded-button',
                isSelected ? 'bg-primaryAction' : 'bg-cardMuted',
              )}>
              <Icon
                as={ACTIVITY_ICONS[activity]}
                size={26}
                color={isSelected ? 'onPrimaryAction' : 'foreground'}
              />
            </View>
            <Text
              variant={isSelected ? 'smallBold' : 'small'}
              color={isSelected ? 'primaryAction' : 'foregroundMuted'}
              maxFontSizeMultiplier={1.3}>
              {ACTIVITY_LABELS[activity]}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
