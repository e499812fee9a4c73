import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import MapIcon from 'lucide-react-native/icons/map';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatCount} from '@/domain/format/measurements';
import {MAX_VIDEO_STAT_COUNT} from '@/domain/video/videoFormat';
import {VIDEO_STAT_LABELS} from '@/domain/video/videoStats';
import type {MapStyle} from '@/shared/services/mapTypes';
import {Banner} from '@/shared/ui/Banner';
import {Chip} from '@/shared/ui/Chip';
import {ChoiceChips, type Choice} from '@/shared/ui/ChoiceChips';
import {Section} from '@/shared/ui/Section';
import {Text} from '@/shared/ui/Text';
import type {VideoMaker} from '../model/useVideoMaker';
import {MomentPicker} from './MomentPicker';

const MAP_STYLE_CHOICES: Choice<MapStyle>[] = [
  {value: 'standard', label: 'Standard'},
  {value: 'satellite', label: 'Satellite'},
  {value: 'dark', label: 'Dark'},
];

export function VideoOptions({maker}: {maker: VideoMaker}): ReactElement {
  const {view, choices, background, missingPhotoCount} = maker;
  return (
    <>
      <Section title="Map style">
        <ChoiceChips
          label="Map style"
          choices={MAP_STYLE_CHOICES}
          value={choices.mapStyle}
          onChange={choices.setMapStyle}
        />
        {background.status === 'offline' && (
          <Banner
            icon={CloudOff}
            title="You're offline"
            message="The video uses a plain background instead of a map."
          />
        )}
        {background.status === 'failed' && (
          <Banner
            icon={MapIcon}
            title="The map didn't load"
            message="The video uses a plain background."
            action={{label: 'Retry', onPress: background.retry}}
          />
        )}
      </Section>
      {view ? (
        <MomentPicker
          moments={view.moments}
          chosenMoments={choices.moments}
          onToggle={choices.toggleMoment}
        />
      ) : (
        <View className="h-[92px] rounded-button bg-cardMuted" />
      )}
      {missingPhotoCount > 0 && (
        <Banner
          icon={ImageOff}
          title={`${formatCount(missingPhotoCount, "photo isn't", "photos aren't")} available`}
          message="The video is made with the others."
        />
      )}
      <Section
        title="Stats"
        accessory={<Text variant="caption">{`Up to ${MAX_VIDEO_STAT_COUNT}`}</Text>}>
        <View className="min-h-11 flex-row flex-wrap gap-x-2">
          {choices.availableStatNames.map(name => (
            <Chip
              key={name}
              label={VIDEO_STAT_LABELS[name]}
              isSelected={choices.statNames.includes(name)}
              onPress={() => choices.toggleStat(name)}
            />
          ))}
        </View>
      </Section>
    </>
  );
}
