import {clsx} from 'clsx';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RouteIcon from 'lucide-react-native/icons/route';
import type {ReactElement, ReactNode} from 'react';
import {Image, Pressable, StyleSheet, View} from 'react-native';
import {getCountryName} from '@/domain/format/countries';
import {formatDateRange, type LocalPeriod} from '@/domain/format/dates';
import {ACTIVITY_LABELS} from '@/domain/format/labels';
import {
  joinMeasurement,
  measureDistance,
  measureDuration,
  measureElevation,
  type Units,
} from '@/domain/format/measurements';
import type {Trip, TripSummary} from '@/domain/trips/trip';
import type {StoredMapSnapshot} from '@/shared/services/mapTypes';
import {floatingShadow} from '@/shared/theme/shadows';
import {ACTIVITY_ICONS} from '@/shared/ui/activityIcons';
import {Icon} from '@/shared/ui/Icon';
import {StatGrid, type StatProps} from '@/shared/ui/Stat';
import {Text} from '@/shared/ui/Text';
import {RouteThumbnail} from './RouteThumbnail';

type StatField = 'distanceM' | 'movingTimeS' | 'ascentM';

/** What a card shows of a trip. A `Trip` satisfies it. */
export interface TripCardData extends Pick<Trip, 'title' | 'activity'> {
  summary: LocalPeriod & Pick<TripSummary, StatField | 'countries' | 'previewRoute'>;
}

export interface TripCardProps {
  trip: TripCardData;
  units: Units;
  onPress: () => void;
  onLongPress?: () => void;
  /** Makes the card large, led by this photo. */
  coverUri?: string | null;
  /** Fills the photo, beneath the badge and the thumbnail. */
  coverOverlay?: ReactNode;
  snapshot?: StoredMapSnapshot;
  /** Marks a journey, such as "Journey · 3 days". */
  journeyLabel?: string;
  /** Replaces the climb on a large card. */
  highlight?: StatProps;
  /** Shown after the date. It must not be interactive. */
  accessory?: ReactNode;
  /** Makes the card a checkbox. */
  isSelected?: boolean;
  hasYear?: boolean;
}

const MIN_NOTABLE_ASCENT_M = 100;
const NO_BREAK_SPACE = '\u00a0';

function Caption({trip, accessory, text}: TripCardProps & {text: string}): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon as={ACTIVITY_ICONS[trip.activity]} size={16} color="foregroundMuted" />
      <Text variant="caption" numberOfLines={2} className="shrink">
        {text}
      </Text>
      {accessory}
    </View>
  );
}

function SelectionMark({isSelected}: {isSelected: boolean}): ReactElement {
  return isSelected ? (
    <Icon as={CircleCheck} size={26} color="primaryAction" />
  ) : (
    <Icon as={CircleIcon} size={26} color="foregroundMuted" />
  );
}

function CompactContent(props: TripCardProps & {dates: string}): ReactElement {
  const {trip, units, snapshot, journeyLabel, isSelected, dates} = props;
  const {distanceM, movingTimeS, ascentM, previewRoute} = trip.summary;
  const ascent = measureElevation(ascentM, units);
  const hasAscent = trip.activity !== 'driving' && ascentM >= MIN_NOTABLE_ASCENT_M;
  return (
    <View className="flex-row items-center gap-3.5 p-2.5">
      <RouteThumbnail previewRoute={previewRoute} snapshot={snapshot} />
      <View className="flex-1 gap-0.5">
        <Caption {...props} text={`${journeyLabel ?? ACTIVITY_LABELS[trip.activity]} · ${dates}`} />
        <Text variant="rowTitle" numberOfLines={2}>
          {trip.title}
        </Text>
        <Text variant="caption">
          <Text variant="captionBold">{joinMeasurement(measureDistance(distanceM, units))}</Text>
          {` · ${joinMeasurement(measureDuration(movingTimeS))}`}
          {hasAscent && ` · ${[ascent.value, ascent.unit, 'up'].join(NO_BREAK_SPACE)}`}
        </Text>
      </View>
      {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
    </View>
  );
}

function CoverContent(props: TripCardProps & {dates: string; coverUri: string}): ReactElement {
  const {trip, units, coverUri, coverOverlay, snapshot, journeyLabel, isSelected, dates} = props;
  const {distanceM, movingTimeS, ascentM, previewRoute, countries} = trip.summary;
  const captionParts = [
    journeyLabel ? '' : ACTIVITY_LABELS[trip.activity],
    dates,
    countries.map(getCountryName).join(', '),
  ];
  return (
    <>
      <View aria-hidden className="h-[190px] bg-cardMuted">
        <Image source={{uri: coverUri}} resizeMethod="resize" style={StyleSheet.absoluteFill} />
        {coverOverlay}
        {journeyLabel && (
          <View className="absolute left-3 top-3 min-h-9 flex-row items-center gap-1.5 rounded-full bg-card px-3">
            <Icon as={RouteIcon} size={16} />
            <Text variant="captionMedium">{journeyLabel}</Text>
          </View>
        )}
        <View
          className="absolute bottom-3 right-3 rounded-[19px] bg-card p-[3px]"
          style={floatingShadow}>
          <RouteThumbnail previewRoute={previewRoute} snapshot={snapshot} size={76} />
        </View>
      </View>
      <View className="gap-2 px-4 pb-3.5 pt-3">
        <View className="flex-row items-center gap-3">
          <View className="flex-1 gap-0.5">
            <Text variant="subheader" numberOfLines={2}>
              {trip.title}
            </Text>
            <Caption {...props} text={captionParts.filter(Boolean).join(' · ')} />
          </View>
          {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
        </View>
        <StatGrid
          stats={[
            {label: 'Distance', measurement: measureDistance(distanceM, units)},
            {label: 'Moving', measurement: measureDuration(movingTimeS)},
            props.highlight ?? {label: 'Climb', measurement: measureElevation(ascentM, units)},
          ].map(stat => ({...stat, size: 'subheader'}))}
        />
      </View>
    </>
  );
}

export function TripCard(props: TripCardProps): ReactElement {
  const {trip, units, onPress, onLongPress, coverUri, journeyLabel, isSelected, hasYear} = props;
  const dates = formatDateRange(trip.summary, {hasYear: hasYear ?? true});
  const distance = joinMeasurement(measureDistance(trip.summary.distanceM, units));
  const kind = journeyLabel ?? ACTIVITY_LABELS[trip.activity];
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={`${trip.title}, ${kind}, ${dates}, ${distance}`}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      className={clsx(
        'overflow-hidden rounded-card border bg-card active:opacity-70',
        isSelected ? 'border-primaryAction' : 'border-divider',
      )}>
      {coverUri ? (
        <CoverContent {...props} coverUri={coverUri} dates={dates} />
      ) : (
        <CompactContent {...props} dates={dates} />
      )}
    </Pressable>
  );
}
