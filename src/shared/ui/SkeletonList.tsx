import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from './Card';

/** Grey cards in the shape of a list that is loading. */
export function SkeletonList({
  label,
  rowCount = 4,
}: {
  label: string;
  rowCount?: number;
}): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} className="gap-3">
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index} className="flex-row items-center gap-4">
          <View className="size-14 rounded-button bg-cardMuted" />
          <View className="flex-1 gap-2.5">
            <View className="h-4 w-3/5 rounded-full bg-cardMuted" />
            <View className="h-3 w-4/5 rounded-full bg-cardMuted" />
          </View>
        </Card>
      ))}
    </View>
  );
}
