import {useMemo, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {Size} from '@/domain/geo/mercator';
import {FRAME} from '@/domain/video/videoFormat';

/** The share of the screen's height that the preview takes, above the options and on its own. */
const HEIGHT_FRACTIONS = {compact: 0.48, large: 0.6};
/** The header and the export panel, which limit the preview on a small phone. */
const RESERVED_HEIGHT = 300;

export function usePreviewSize(variant: keyof typeof HEIGHT_FRACTIONS): Size {
  const screenHeight = useSafeAreaFrame().height;
  return useMemo(() => {
    const height = Math.round(
      Math.min(screenHeight * HEIGHT_FRACTIONS[variant], screenHeight - RESERVED_HEIGHT),
    );
    return {width: Math.floor((height * FRAME.width) / FRAME.height), height};
  }, [screenHeight, variant]);
}

export function PreviewFrame({size, children}: {size: Size; children?: ReactNode}): ReactElement {
  return (
    <View className="self-center overflow-hidden rounded-card bg-cardMuted" style={size}>
      {children}
      <View className="pointer-events-none absolute inset-0 rounded-card border border-divider" />
    </View>
  );
}

export function PreviewSkeleton(): ReactElement {
  return (
    <PreviewFrame size={usePreviewSize('compact')}>
      <View
        accessible
        role="progressbar"
        aria-label="Loading the preview"
        className="flex-1 gap-2 px-5 py-12">
        <View className="h-5 w-4/5 rounded-full bg-divider" />
        <View className="h-3 w-1/2 rounded-full bg-divider" />
        <View className="mt-auto h-10 rounded-input bg-divider" />
      </View>
    </PreviewFrame>
  );
}
