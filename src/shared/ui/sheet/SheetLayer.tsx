import BottomSheet, {BottomSheetView} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {Keyboard, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBackButton} from '@/shared/lib/useBackButton';
import {useKeyboardHeight} from '@/shared/lib/useKeyboardHeight';
import {useLayoutSize} from '@/shared/lib/useLayoutSize';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {SheetBackground, SheetHandle} from './SheetChrome';
import {useIsTopSheet} from './sheetStack';
import {DISCARD_CONFIRMATION, useConfirm} from './useConfirm';

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  /** Shown beside the title, such as Reset. */
  headerAction?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Asks before a dismissal. */
  hasUnsavedChanges?: boolean;
  children?: ReactNode;
}

export const SHEET_ANIMATION_MS = 220;
const ANIMATION_CONFIG = {duration: SHEET_ANIMATION_MS};
const TOP_CLEARANCE = 48;

export function SheetLayer(props: SheetProps): ReactElement {
  const {isOpen, onClose, title, headerAction, footer, hasUnsavedChanges, children} = props;
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const confirm = useConfirm();
  const isTopSheet = useIsTopSheet(isOpen);
  const {size, onLayout} = useLayoutSize();
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({opacity: animatedIndex.get() + 1}));

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirm(DISCARD_CONFIRMATION))) {
      onClose();
    }
  }

  useBackButton(isOpen, requestClose);
  useEffect(() => {
    Keyboard.dismiss();
    if (!isOpen) {
      sheet.current?.close();
    }
  }, [isOpen]);

  return (
    <View
      aria-hidden={!isOpen}
      accessibilityViewIsModal={isTopSheet}
      onLayout={onLayout}
      style={[StyleSheet.absoluteFill, {pointerEvents: isOpen ? 'auto' : 'none'}]}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={requestClose}
          className="flex-1 bg-black/50"
        />
      </Animated.View>
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        topInset={insets.top}
        enablePanDownToClose={!hasUnsavedChanges}
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        onClose={isOpen ? onClose : undefined}>
        <BottomSheetView>
          <View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={requestClose}
            style={{
              maxHeight: size
                ? size.height - insets.top - keyboardHeight - TOP_CLEARANCE
                : undefined,
              paddingBottom: (keyboardHeight > 0 ? 0 : insets.bottom) + 12,
            }}>
            <View className="flex-row items-center pl-5 pr-2">
              <Text variant="header" role="heading" className="flex-1 py-2">
                {title}
              </Text>
              {headerAction}
              <IconButton icon={X} label="Close" color="foregroundMuted" onPress={requestClose} />
            </View>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-4 px-5 pb-2 pt-1">
              {children}
            </ScrollView>
            {footer ? <View className="gap-2 px-5 pt-3">{footer}</View> : null}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}
