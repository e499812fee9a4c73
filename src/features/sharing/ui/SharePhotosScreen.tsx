import {clsx} from 'clsx';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';
import {Image, Pressable, StyleSheet, View} from 'react-native';
import {formatCount} from '@/domain/format/measurements';
import type {TripView} from '@/domain/trips/tripView';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {useRedactedTripView} from '@/entities/trip/model/useRedactedTripView';
import {describeMoment} from '@/entities/trip/ui/buildTripMarkers';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Screen} from '@/shared/ui/Screen';
import {Section} from '@/shared/ui/Section';
import {SwitchRow} from '@/shared/ui/SwitchRow';
import {Text} from '@/shared/ui/Text';
import {describeMissingRoute} from '../model/describeMissingRoute';
import {CARD_SIZE} from '../model/drawSummaryCard';
import {useSharePhotos, type Photo} from '../model/useSharePhotos';
import {TripPlaceholderScreen} from './TripPlaceholderScreen';

const TITLE = 'Share as photos';

interface PhotoChoiceProps {
  photo: Photo;
  /** The photo's position among the chosen ones, from 1; 0 when it is not chosen. */
  rank: number;
  onToggle: () => void;
}

function PhotoChoice({photo, rank, onToggle}: PhotoChoiceProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={describeMoment(photo)}
      aria-checked={rank > 0}
      onPress={onToggle}
      className="w-1/3 p-1 active:opacity-70">
      <View
        aria-hidden
        className="aspect-square items-end overflow-hidden rounded-button bg-cardMuted p-2">
        <Image
          source={{uri: photo.imageUri}}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
        <View
          className={clsx(
            'size-7 items-center justify-center rounded-full border-2 border-white',
            rank > 0 ? 'bg-accent' : 'bg-black/30',
          )}>
          {rank > 0 && (
            <Text variant="smallBold" color="onAccent" maxFontSizeMultiplier={1}>
              {rank}
            </Text>
          )}
        </View>
      </View>
    </Pressable>
  );
}

function SharePhotosForm({view}: {view: TripView}): ReactElement {
  const units = useUnits();
  const state = useSharePhotos(view);
  const {photos, selectedIds, imageCount, cardUri} = state;
  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label={imageCount > 0 ? `Share ${formatCount(imageCount, 'image')}` : 'Choose an image'}
          icon={Share2}
          isDisabled={imageCount === 0}
          isBusy={state.isBusy}
          onPress={state.share}
        />
      }>
      {state.isCardFailed ? (
        <Banner
          icon={ImageOff}
          title="We couldn't draw the summary card"
          action={{label: 'Retry', onPress: state.retryCard}}
        />
      ) : (
        <View
          accessible
          role="img"
          aria-label={
            cardUri ? 'Summary card with the route and stats' : 'Drawing the summary card'
          }
          className={clsx(
            'w-2/3 self-center overflow-hidden rounded-card bg-cardMuted',
            !state.hasCard && 'opacity-40',
          )}
          style={{aspectRatio: CARD_SIZE.width / CARD_SIZE.height}}>
          {cardUri && (
            <Image source={{uri: cardUri}} fadeDuration={0} style={StyleSheet.absoluteFill} />
          )}
        </View>
      )}
      <Card className="py-2">
        <SwitchRow
          title="Include the summary card"
          subtitle={view.bounds ? undefined : describeMissingRoute(view.stats.distanceM, units)}
          isOn={state.hasCard}
          onChange={state.setHasCard}
        />
      </Card>
      <Section title="Photos">
        <View className="-m-1 flex-row flex-wrap">
          {photos.map(photo => (
            <PhotoChoice
              key={photo.id}
              photo={photo}
              rank={selectedIds.indexOf(photo.id) + 1}
              onToggle={() => state.togglePhoto(photo.id)}
            />
          ))}
        </View>
        <Text variant="caption">
          {photos.length > 0
            ? "Photos are shared without location or camera data. The first is also the card's background."
            : 'Add photos on the Moments tab to share them with the card.'}
        </Text>
      </Section>
    </Screen>
  );
}

export function SharePhotosScreen({route}: ScreenProps<'SharePhotos'>): ReactElement {
  const {view, error, retry} = useRedactedTripView(route.params.tripId);
  return view ? (
    <SharePhotosForm view={view} />
  ) : (
    <TripPlaceholderScreen title={TITLE} error={error} onRetry={retry} />
  );
}
