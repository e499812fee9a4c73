import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {formatDateRange} from '@/domain/format/dates';
import {ACTIVITY_LABELS} from '@/domain/format/labels';
import {ACTIVITY_ICONS} from '@/shared/ui/activityIcons';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {SIDES, type ViewPair} from '../model/sides';
import {SideBadge} from './SideBadge';

interface CompareLegendProps {
  views: ViewPair;
  focusedIndex: number | null;
  onFocus: (index: number | null) => void;
}

/** Names both trips. Pressing one frames it on the map, and pressing it again frames both. */
export function CompareLegend({views, focusedIndex, onFocus}: CompareLegendProps): ReactElement {
  return (
    <View className="flex-row gap-2.5">
      {views.map((view, index) => {
        const isFocused = index === focusedIndex;
        const side = SIDES[index];
        return (
          <Pressable
            key={side.letter}
            role="checkbox"
            aria-checked={isFocused}
            aria-label={`Zoom to ${side.letter}: ${view.title}, ${ACTIVITY_LABELS[view.activity]}`}
            onPress={() => onFocus(isFocused ? null : index)}
            className={clsx(
              'flex-1 gap-1 rounded-card border bg-card p-3 active:opacity-70',
              isFocused ? 'border-primaryAction' : 'border-divider',
            )}>
            <View className="flex-row items-center justify-between">
              <SideBadge side={side} />
              <Icon as={ACTIVITY_ICONS[view.activity]} color="foregroundMuted" />
            </View>
            <Text variant="rowTitle" numberOfLines={2}>
              {view.title}
            </Text>
            <Text variant="caption">
              {view.route.segments.length > 0 ? formatDateRange(view) : 'Route hidden'}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
