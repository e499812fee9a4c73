import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Activity} from '@/domain/trips/trip';
import {ACTIVITY_ICONS} from '@/shared/ui/activityIcons';
import {Icon} from '@/shared/ui/Icon';

export function TripPin({
  activity,
  isSelected,
}: {
  activity: Activity;
  isSelected: boolean;
}): ReactElement {
  return (
    <View className="size-11 items-center justify-center">
      <View
        className={clsx(
          'items-center justify-center rounded-full border-2',
          isSelected
            ? 'size-10 border-headerBackground bg-accent'
            : 'size-8 border-white bg-headerBackground',
        )}>
        <Icon
          as={ACTIVITY_ICONS[activity]}
          size={isSelected ? 20 : 16}
          color={isSelected ? 'onAccent' : 'accent'}
        />
      </View>
    </View>
  );
}
