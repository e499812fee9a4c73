import BottomSheet from '@gorhom/bottom-sheet';
import {useMemo, type ReactElement} from 'react';
import {View, type LayoutChangeEvent} from 'react-native';
import {SheetBackground, SheetHandle} from '@/shared/ui/sheet/SheetChrome';
import type {ChargingScreenModel} from '../model/useChargingScreen';
import {MapSummary} from './MapSummary';
import {StationList} from './StationList';

interface StationPanelProps {
  model: ChargingScreenModel;
  collapsedHeight: number;
  expandedHeight: number;
  onSummaryLayout: (event: LayoutChangeEvent) => void;
}

/** A summary below the map that becomes the list, by its button or by a drag. */
export function StationPanel({
  model,
  collapsedHeight,
  expandedHeight,
  onSummaryLayout,
}: StationPanelProps): ReactElement {
  const {isListShown} = model;
  const snapPoints = useMemo(
    () => [collapsedHeight, expandedHeight],
    [collapsedHeight, expandedHeight],
  );

  function handleSnap(snapIndex: number): void {
    if ((snapIndex === 1) !== isListShown) {
      model.setIsListShown(snapIndex === 1);
    }
  }

  return (
    <BottomSheet
      index={isListShown ? 1 : 0}
      snapPoints={snapPoints}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animateOnMount={false}
      enableDynamicSizing={false}
      enableOverDrag={false}
      enableContentPanningGesture={!isListShown}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      onChange={handleSnap}>
      {isListShown ? (
        <View className="flex-1">
          <StationList model={model} />
        </View>
      ) : (
        <View onLayout={onSummaryLayout}>
          <MapSummary model={model} />
        </View>
      )}
    </BottomSheet>
  );
}
