import {clsx} from 'clsx';
import ImageOff from 'lucide-react-native/icons/image-off';
import {useState, type ReactElement, type ReactNode} from 'react';
import {Image, Pressable, StyleSheet, View} from 'react-native';
import {joinMeasurement, measureDistance, type Units} from '@/domain/format/measurements';
import type {MomentView, TripView} from '@/domain/trips/tripView';
import {Button} from '@/shared/ui/Button';
import {CARD_CLASSES} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {describeMoment} from './buildTripMarkers';
import {formatTripTime} from './formatTripTime';
import {MOMENT_ICONS} from './TripMarkers';

interface MomentListProps {
  view: TripView;
  units: Units;
  onPressPhoto?: (moment: MomentView) => void;
  /** Shown at the end of the caption row. */
  renderAccessory?: (moment: MomentView) => ReactNode;
  /** Shown below the caption row. */
  renderFooter?: (moment: MomentView) => ReactNode;
}

/** Decoded photos take memory, and the list sits in a plain scroll view. */
const PAGE_SIZE = 12;

/** Returns "14:05 · 12.4 km", or null for a moment without a location. */
export function describeMomentLocation(
  {location}: MomentView,
  view: TripView,
  units: Units,
): string | null {
  return (
    location &&
    `${formatTripTime(location.t, view)} · ${joinMeasurement(measureDistance(location.distanceM, units))}`
  );
}

function MomentPhoto({moment, onPressPhoto}: MomentListProps & {moment: MomentView}): ReactElement {
  if (!moment.imageUri) {
    return (
      <View className="h-28 items-center justify-center gap-1 bg-cardMuted">
        <Icon as={ImageOff} size={24} color="foregroundMuted" />
        <Text variant="caption">This photo isn't available yet</Text>
      </View>
    );
  }
  return (
    <Pressable
      role={onPressPhoto ? 'button' : 'img'}
      aria-label={`${onPressPhoto ? 'View ' : ''}${describeMoment(moment)}`}
      onPress={() => onPressPhoto?.(moment)}
      className="aspect-[16/10] bg-cardMuted active:opacity-80">
      <Image
        source={{uri: moment.imageUri}}
        resizeMethod="resize"
        style={StyleSheet.absoluteFill}
      />
    </Pressable>
  );
}

function MomentCard(props: MomentListProps & {moment: MomentView}): ReactElement {
  const {moment, view, units, renderAccessory, renderFooter} = props;
  const location = describeMomentLocation(moment, view, units);
  return (
    <View className={clsx(CARD_CLASSES, 'overflow-hidden')}>
      {moment.kind === 'photo' && <MomentPhoto {...props} />}
      <View className="min-h-14 flex-row items-center gap-3 py-2.5 pl-4 pr-2">
        <Icon as={MOMENT_ICONS[moment.kind]} color="primaryAction" />
        <View className="flex-1">
          <Text variant={moment.kind === 'note' ? 'body' : 'rowTitle'}>
            {moment.caption || describeMoment(moment)}
          </Text>
          {location && <Text variant="caption">{location}</Text>}
        </View>
        {renderAccessory?.(moment)}
      </View>
      {renderFooter?.(moment)}
    </View>
  );
}

/** A trip's photos, notes and places in time order. The parent scrolls it. */
export function MomentList(props: MomentListProps): ReactElement {
  const {moments} = props.view;
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <View className="gap-3">
      {moments.slice(0, visibleCount).map(moment => (
        <MomentCard key={moment.id} {...props} moment={moment} />
      ))}
      {visibleCount < moments.length && (
        <Button
          label={`Show more (${moments.length - visibleCount} left)`}
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
