import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {Image, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  formatMoney,
  joinMeasurement,
  measureDistance,
  measureDuration,
  measureElevation,
  measureEnergy,
} from '@/domain/format/measurements';
import type {MomentView, TripView} from '@/domain/trips/tripView';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {describeMoment} from '@/entities/trip/ui/buildTripMarkers';
import {DetailList} from '@/entities/trip/ui/DetailList';
import {formatTripTime} from '@/entities/trip/ui/formatTripTime';
import {MOMENT_ICONS} from '@/entities/trip/ui/TripMarkers';
import {ThemeScope} from '@/shared/theme/ThemeScope';
import {Card} from '@/shared/ui/Card';
import {ImageViewer} from '@/shared/ui/ImageViewer';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import {StatGrid} from '@/shared/ui/Stat';
import {Text} from '@/shared/ui/Text';
import {listPhotos} from '../model/listPhotos';

interface PhotoViewerProps {
  view: TripView;
  momentId: string;
  onClose: () => void;
}

export function PhotoViewer({view, momentId, onClose}: PhotoViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const photos = listPhotos(view);
  return (
    <ImageViewer
      uris={photos.map(photo => photo.imageUri)}
      initialIndex={Math.max(
        0,
        photos.findIndex(photo => photo.id === momentId),
      )}
      onClose={onClose}
      renderFooter={index => (
        <ThemeScope scheme="dark" style={{padding: 16, paddingBottom: insets.bottom + 16}}>
          <Text className="text-center">{photos.at(index)?.caption}</Text>
        </ThemeScope>
      )}
    />
  );
}

/** A trip's main figures, notes, moments and charge stops. */
export function TripStory({
  view,
  onOpenPhoto,
}: {
  view: TripView;
  onOpenPhoto: (momentId: string) => void;
}): ReactElement {
  const units = useUnits();
  const photos = listPhotos(view);
  const notes = view.moments.filter(moment => !moment.imageUri && moment.caption !== '');
  const formatLocation = ({location}: Pick<MomentView, 'location'>): string | undefined =>
    location ? formatTripTime(location.t, view) : undefined;
  const chargeRows = view.chargeStops.map(chargeStop => ({
    icon: Zap,
    title: chargeStop.stationName ?? 'Charge',
    subtitle: `+${joinMeasurement(measureEnergy(chargeStop.addedKwh))}`,
    value: formatMoney(chargeStop.cost, chargeStop.currency),
  }));

  return (
    <View className="gap-4">
      <Card className="gap-3">
        <StatGrid
          stats={[
            {label: 'Distance', measurement: measureDistance(view.stats.distanceM, units)},
            {label: 'Moving', measurement: measureDuration(view.stats.movingTimeS)},
            {label: 'Climb', measurement: measureElevation(view.stats.ascentM, units)},
          ]}
        />
        {view.notes !== '' && <Text>{view.notes}</Text>}
      </Card>
      {photos.length > 0 && (
        <Section title="Photos">
          <View className="-m-1 flex-row flex-wrap">
            {photos.map(photo => (
              <Pressable
                key={photo.id}
                role="button"
                aria-label={`Open ${describeMoment(photo)}`}
                onPress={() => onOpenPhoto(photo.id)}
                className="w-1/3 p-1 active:opacity-70">
                <View
                  aria-hidden
                  className="aspect-square overflow-hidden rounded-button bg-cardMuted">
                  <Image
                    source={{uri: photo.imageUri}}
                    resizeMethod="resize"
                    style={StyleSheet.absoluteFill}
                  />
                </View>
              </Pressable>
            ))}
          </View>
        </Section>
      )}
      {notes.length > 0 && (
        <Section title="Notes and places">
          {notes.map(moment => (
            <ListRow
              key={moment.id}
              icon={MOMENT_ICONS[moment.kind]}
              title={moment.caption}
              subtitle={formatLocation(moment)}
            />
          ))}
        </Section>
      )}
      <DetailList title="Charges" rows={chargeRows} />
    </View>
  );
}
