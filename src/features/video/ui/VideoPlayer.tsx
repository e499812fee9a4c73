import type {SkCanvas} from '@shopify/react-native-skia';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {Suspense, useCallback, type ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {formatStopwatch} from '@/domain/format/measurements';
import {FRAME, FRAME_RATE} from '@/domain/video/videoFormat';
import {useServices} from '@/shared/container/useAppContainer';
import type {Graphics} from '@/shared/graphics/graphics';
import {applyOpacity, darkPalette} from '@/shared/theme/palettes';
import {ThemeScope} from '@/shared/theme/ThemeScope';
import {IconButton} from '@/shared/ui/IconButton';
import {LinearGradient} from '@/shared/ui/LinearGradient';
import {Scrubber} from '@/shared/ui/Scrubber';
import {Text} from '@/shared/ui/Text';
import {usePreviewClock} from '../model/usePreviewClock';
import type {ExportState} from '../model/useVideoExport';
import {drawFrame} from '../render/drawFrame';
import type {Composition} from '../render/frameContext';
import {PreviewFrame, usePreviewSize} from './PreviewFrame';

interface VideoPlayerProps {
  graphics: Graphics;
  composition: Composition;
  exportState: ExportState;
  isLoadingMap: boolean;
}

const GRADIENT_COLORS = [0, 0.55, 0.8].map(opacity =>
  applyOpacity(darkPalette.background, opacity),
);

function MapLoadingLabel(): ReactElement {
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      <View role="status" className="flex-row items-center gap-2 rounded-full bg-card px-3 py-2">
        <ActivityIndicator aria-hidden size="small" color={darkPalette.primaryAction} />
        <Text variant="small">Loading map</Text>
      </View>
    </View>
  );
}

/** Plays the composition. During an export it shows the frame that is being encoded. */
export function VideoPlayer({
  graphics,
  composition,
  exportState,
  isLoadingMap,
}: VideoPlayerProps): ReactElement {
  const {VideoPreview} = useServices();
  const size = usePreviewSize(exportState.status === 'editing' ? 'compact' : 'large');
  const {durationS} = composition.storyboard.timeline;
  const isRendering = exportState.status === 'rendering';
  const clock = usePreviewClock(durationS, !isRendering && !isLoadingMap);
  const timeS = isRendering ? (durationS * exportState.percent) / 100 : clock.timeS;
  const frameIndex = Math.floor(timeS * FRAME_RATE);

  const draw = useCallback(
    (canvas: SkCanvas) => {
      canvas.save();
      canvas.scale(size.height / FRAME.height, size.height / FRAME.height);
      drawFrame({...graphics, canvas}, composition, frameIndex / FRAME_RATE);
      canvas.restore();
    },
    [graphics, composition, size, frameIndex],
  );

  return (
    <PreviewFrame size={size}>
      <ThemeScope scheme="dark" style={size}>
        <View accessible role="img" aria-label="Video preview">
          <Suspense>
            <VideoPreview size={size} draw={draw} />
          </Suspense>
        </View>
        {isLoadingMap && !isRendering && <MapLoadingLabel />}
        {!isRendering && (
          <LinearGradient
            colors={GRADIENT_COLORS}
            style={{position: 'absolute', left: 0, right: 0, bottom: 0, paddingTop: 8}}>
            <View className="flex-row items-center pl-1 pr-4">
              <IconButton
                icon={clock.isPlaying ? Pause : Play}
                label={clock.isPlaying ? 'Pause preview' : 'Play preview'}
                isFilled
                onPress={clock.togglePlaying}
              />
              <View className="flex-1">
                <Scrubber
                  label="Preview position"
                  fraction={timeS / durationS}
                  valueText={formatStopwatch(timeS)}
                  onSeek={clock.seek}
                  onScrubbingChange={clock.setIsScrubbing}>
                  <View className="h-1 overflow-hidden rounded-full bg-white/40">
                    <View
                      className="h-1 bg-accent"
                      style={{width: `${(100 * timeS) / durationS}%`}}
                    />
                  </View>
                </Scrubber>
              </View>
              <Text variant="smallBold" maxFontSizeMultiplier={1.2} className="ml-2">
                {formatStopwatch(timeS)}
              </Text>
            </View>
          </LinearGradient>
        )}
      </ThemeScope>
    </PreviewFrame>
  );
}
