import BottomSheet from '@gorhom/bottom-sheet';
import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {FocusedStatusBar} from '../FocusedStatusBar';
import {BackButton} from '../Header';
import {PanelBackground, SHEET_HANDLE_HEIGHT, SheetHandle} from '../sheet/SheetChrome';

interface MapPanelLayoutProps {
  /** A `MapView`. It fills the space above the panel. */
  map: ReactNode;
  /** Floating `IconButton`s, opposite the back button. */
  actions?: ReactNode;
  /** The share of the screen's height that the panel takes at first. */
  panelFraction: number;
  /** The panel's content, which does its own scrolling. */
  children: ReactNode;
}

/** The map runs this far under a panel, behind its rounded corners. */
export const PANEL_OVERLAP = 28;
const COLLAPSED_HEIGHT = 132;
const BUTTON_ROW_HEIGHT = 64;
const INITIAL_SNAP_INDEX = 1;

/** A detail screen: a map above a panel, which the user can drag to see more of either. */
export function MapPanelLayout({
  map,
  actions,
  panelFraction,
  children,
}: MapPanelLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const {height} = useSafeAreaFrame();
  const [snapIndex, setSnapIndex] = useState(INITIAL_SNAP_INDEX);
  const initialHeight = Math.round(height * panelFraction);
  const snapPoints = useMemo(
    () => [
      COLLAPSED_HEIGHT + insets.bottom,
      initialHeight,
      height - insets.top - BUTTON_ROW_HEIGHT,
    ],
    [height, initialHeight, insets.bottom, insets.top],
  );
  // The expanded panel covers the map instead of shrinking it.
  const mapMargin = Math.min(snapPoints[snapIndex], initialHeight) - PANEL_OVERLAP;
  // The sheet sizes its content for the highest snap point, which would hide the end of a list.
  const panelTop = useSharedValue(height - initialHeight);
  const contentStyle = useAnimatedStyle(() => ({
    height: Math.max(height - panelTop.get(), initialHeight) - SHEET_HANDLE_HEIGHT,
  }));

  return (
    <View className="flex-1 overflow-hidden bg-mapLand">
      <FocusedStatusBar />
      <View className="flex-1" style={{marginBottom: mapMargin}}>
        {map}
      </View>
      <View className="absolute left-4" style={{top: insets.top + 10}}>
        <BackButton isFloating />
      </View>
      <View className="absolute right-4 flex-row gap-2.5" style={{top: insets.top + 10}}>
        {actions}
      </View>
      <BottomSheet
        index={INITIAL_SNAP_INDEX}
        snapPoints={snapPoints}
        animatedPosition={panelTop}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        handleComponent={SheetHandle}
        backgroundComponent={PanelBackground}
        onChange={index => setSnapIndex(Math.max(0, index))}>
        <Animated.View testID="map-panel" style={contentStyle}>
          {children}
        </Animated.View>
      </BottomSheet>
    </View>
  );
}
