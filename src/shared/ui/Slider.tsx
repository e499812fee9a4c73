import {createSlider} from '@gluestack-ui/core/slider/creator';
import {useId, type ReactElement} from 'react';
import {Platform, Pressable, View, type AccessibilityActionEvent} from 'react-native';
import {usePalette} from '@/shared/theme/ThemeScope';

const BaseSlider = createSlider({
  Root: View,
  Thumb: View,
  ThumbInteraction: View,
  Track: Pressable,
  FilledTrack: View,
});

interface SliderProps {
  label: string;
  value: number;
  /** The value as it is read aloud, with its unit. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const TOUCH_SIZE = 44;

export function Slider({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
}: SliderProps): ReactElement {
  const palette = usePalette();
  const id = useId();

  function handleAction({nativeEvent}: AccessibilityActionEvent): void {
    const change = nativeEvent.actionName === 'increment' ? step : -step;
    onChange(Math.max(min, Math.min(max, value + change)));
  }

  return (
    <View
      accessible
      accessibilityLabel={Platform.select({native: label})}
      accessibilityValue={{text: valueText}}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAction}
      // Elsewhere the slider renders its own range input.
      accessibilityRole={Platform.select({native: 'adjustable'})}
      className="justify-center px-3">
      <View className="absolute inset-x-3 h-1.5 rounded-full bg-divider" />
      <BaseSlider
        id={id}
        role="group"
        aria-label={label}
        value={value}
        minValue={min}
        maxValue={max}
        step={step}
        onChange={onChange}
        style={{justifyContent: 'center'}}>
        <BaseSlider.Track style={{height: TOUCH_SIZE, justifyContent: 'center'}}>
          <BaseSlider.FilledTrack
            style={{
              height: 6,
              borderRadius: 3,
              backgroundColor: palette.primaryAction,
              pointerEvents: 'none',
            }}
          />
        </BaseSlider.Track>
        <BaseSlider.Thumb
          style={{position: 'absolute', width: TOUCH_SIZE, height: TOUCH_SIZE, padding: 10}}>
          <View className="size-6 rounded-full border-[3px] border-primaryAction bg-card" />
        </BaseSlider.Thumb>
      </BaseSlider>
    </View>
  );
}
