import type {ComponentType, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {PlatformMapProps} from './mapTypes';

/** A vertical gradient, from the first colour at the top to the last at the bottom. */
export interface LinearGradientProps {
  colors: string[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface ImageViewerProps {
  uris: string[];
  initialIndex: number;
  onClose: () => void;
  renderFooter: (index: number) => ReactNode;
}

/** Edits a date and a time of day, shown at `utcOffsetMinutes`. */
export interface DateTimePickerProps {
  label: string;
  time: number;
  utcOffsetMinutes: number;
  onChange: (time: number) => void;
}

export interface PlatformComponents {
  MapView: ComponentType<PlatformMapProps>;
  LinearGradient: ComponentType<LinearGradientProps>;
  ImageViewer: ComponentType<ImageViewerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
