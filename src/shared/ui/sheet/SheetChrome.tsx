import type {BottomSheetBackgroundProps} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {floatingShadow} from '@/shared/theme/shadows';

export const SHEET_HANDLE_HEIGHT = 24;

export function SheetHandle(): ReactElement {
  return (
    <View className="items-center justify-center" style={{height: SHEET_HANDLE_HEIGHT}}>
      <View className="h-[5px] w-11 rounded-full bg-divider" />
    </View>
  );
}

export function SheetBackground({style}: BottomSheetBackgroundProps): ReactElement {
  return (
    <View className="pointer-events-none rounded-t-sheet bg-card" style={[style, floatingShadow]} />
  );
}

/** For a panel that holds cards. */
export function PanelBackground({style}: BottomSheetBackgroundProps): ReactElement {
  return (
    <View
      className="pointer-events-none rounded-t-sheet bg-background"
      style={[style, floatingShadow]}
    />
  );
}
