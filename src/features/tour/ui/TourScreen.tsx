import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '@/shared/ui/Button';
import {FocusedStatusBar} from '@/shared/ui/FocusedStatusBar';
import {Text} from '@/shared/ui/Text';
import {useTour} from '../model/useTour';
import {ChargingPicture, JournalPicture, RecordingPicture} from './TourPictures';

const CARDS = [
  {
    Picture: ChargingPicture,
    title: 'Find a free charger',
    text: 'Stations from many operators on one map, with live status and prices. No account needed.',
  },
  {
    Picture: RecordingPicture,
    title: 'Record the whole way',
    text: 'Drive, ride or hike with the screen off and no signal. Your route, stops and photos are all kept.',
  },
  {
    Picture: JournalPicture,
    title: 'Relive every trip',
    text: 'Replay the route, turn it into a video and see what your car used. Trips stay private until you share them.',
  },
];

const SWIPE_DISTANCE = 24;

export function TourScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const {cardIndex, isLastCard, advance, moveBy, finish} = useTour(CARDS.length);
  const {Picture, title, text} = CARDS[cardIndex];
  const swipe = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    onDeactivate: ({translationX}) => moveBy(translationX < 0 ? 1 : -1),
  });

  return (
    <View
      className="flex-1 bg-background"
      style={{paddingTop: insets.top, paddingBottom: insets.bottom + 16}}>
      <FocusedStatusBar />
      <Button label="Skip" variant="plain" onPress={finish} className="m-2 self-end" />
      <ScrollView tabIndex={0} contentContainerClassName="grow">
        <GestureDetector gesture={swipe}>
          <View collapsable={false} className="grow gap-3 px-5 pb-4">
            <View
              aria-hidden
              className="mb-4 max-h-[420px] min-h-[220px] flex-1 justify-end overflow-hidden rounded-sheet border border-divider p-3.5">
              <Picture />
            </View>
            <Text variant="title" role="heading">
              {title}
            </Text>
            <Text variant="control" color="foregroundMuted" className="min-h-[66px]">
              {text}
            </Text>
          </View>
        </GestureDetector>
      </ScrollView>
      <View className="flex-row items-center justify-between px-5">
        <View
          accessible
          role="img"
          aria-label={`Step ${cardIndex + 1} of ${CARDS.length}`}
          className="flex-row gap-1.5">
          {CARDS.map((card, index) => (
            <View
              key={card.title}
              className={clsx(
                'h-2 rounded-full',
                index === cardIndex ? 'w-6 bg-primaryAction' : 'w-2 bg-divider',
              )}
            />
          ))}
        </View>
        <Button
          label={isLastCard ? 'Get started' : 'Next'}
          onPress={advance}
          className="min-w-[140px]"
        />
      </View>
    </View>
  );
}
