import BottomSheet from '@gorhom/bottom-sheet';
import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {FocusedStatusBar} from '../FocusedStatusBar';
import {BackButton} from '../Header';
import {PanelBackground, SheetHandle} from '../sheet/SheetChrome';

interface MapPanelLayoutProps {
  /** A `MapView`. It fills the space above the panel. */
  map: ReactNode;
  /** Floating `IconButton`s, opposite the back button. */
  actions?: ReactNode;
  /** The share of the screen's height that the open panel takes. */
  panelFraction: number;
  /** The panel's content, which does its own scrolling. */
  children: ReactNode;
}

/** The map runs this far under a panel, behind its rounded corners. */
export const PANEL_OVERLAP = 28;
const COLLAPSED_HEIGHT = 132;

/** A detail screen: a map above a panel, which the user can drag down to see more of the map. */
export function MapPanelLayout({
  map,
  actions,
  panelFraction,
  children,
}: MapPanelLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const {height} = useSafeAreaFrame();
  const [snapIndex, setSnapIndex] = useState(1);
  const snapPoints = useMemo(
    () => [COLLAPSED_HEIGHT + insets.bottom, Math.round(height * panelFraction)],
    [height, insets.bottom, panelFraction],
  );

  return (
    <View className="flex-1 overflow-hidden bg-mapLand">
      <FocusedStatusBar />
      <View className="flex-1" style={{marginBottom: snapPoints[snapIndex] - PANEL_OVERLAP}}>
        {map}
      </View>
      <View className="absolute left-4" style={{top: insets.top + 10}}>
        <BackButton isFloating />
      </View>
      <View className="absolute right-4 flex-row gap-2.5" style={{top: insets.top + 10}}>
        {actions}
      </View>
      <BottomSheet
        index={1}
        snapPoints={snapPoints}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        handleComponent={SheetHandle}
        backgroundComponent={PanelBackground}
        onChange={index => setSnapIndex(Math.max(0, index))}>
        <View testID="map-panel" className="flex-1">
          {children}
        </View>
      </BottomSheet>
    </View>
  );
}
