import {createInput} from '@gluestack-ui/core/input/creator';
import {useBottomSheetInternal} from '@gorhom/bottom-sheet';
import {clsx} from 'clsx';
import {useState, type ReactElement, type ReactNode} from 'react';
import {Pressable, TextInput, View, type TextInputProps} from 'react-native';
import {cssInterop} from 'nativewind';
import {usePalette} from '@/shared/theme/ThemeScope';
import {Text} from './Text';

const Input = createInput({Root: View, Icon: View, Slot: Pressable, Input: TextInput});
cssInterop(Input, {className: 'style'});
cssInterop(Input.Input, {className: 'style'});

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'className'> {
  label: string;
  /** Keeps the label for screen readers only, as in a search box. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  leading?: ReactNode;
  /** A unit such as "kWh", or an element. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  // A bottom sheet rises above the keyboard only while it knows of a focused input.
  const sheetKeyboard = useBottomSheetInternal(true)?.animatedKeyboardState;
  const idleBorder = isFocused ? 'border-primaryAction' : 'border-foregroundMuted/40';

  return (
    <View className="gap-1.5">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <Input
        isInvalid={Boolean(error)}
        className={clsx(
          'flex-row items-center gap-2 rounded-input border bg-card px-3',
          error ? 'border-destructive' : idleBorder,
        )}>
        {leading}
        <Input.Input
          {...inputProps}
          aria-label={label}
          placeholderTextColor={palette.foregroundMuted}
          maxFontSizeMultiplier={1.6}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={event => {
            const {target} = event.nativeEvent;
            sheetKeyboard?.set({...sheetKeyboard.get(), target});
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={clsx(
            'min-w-0 flex-1 py-3 font-sans text-[1rem] text-foreground web:outline-none',
            inputProps.multiline ? 'min-h-28' : 'min-h-12',
          )}
        />
        {typeof trailing === 'string' ? <Text variant="caption">{trailing}</Text> : trailing}
      </Input>
      {error ? (
        <Text variant="caption" color="destructive" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
