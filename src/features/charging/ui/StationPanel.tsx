import BottomSheet from '@gorhom/bottom-sheet';
import {useEffect, useMemo, useRef, type ReactElement} from 'react';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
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

const styles = StyleSheet.create({
  container: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
});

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

  const sheet = useRef<BottomSheet>(null);
  const expectedIndex = isListShown ? 1 : 0;
  const wasTouched = useRef(false);
  useEffect(() => {
    wasTouched.current = false;
  }, [isListShown]);

  function recordTouch(): boolean {
    wasTouched.current = true;
    return false;
  }

  // The sheet also snaps when its layout changes, which must not close a list that just opened.
  function handleSnap(snapIndex: number): void {
    if (snapIndex === expectedIndex) {
      return;
    }
    if (wasTouched.current) {
      model.setIsListShown(snapIndex === 1);
    } else {
      sheet.current?.snapToIndex(expectedIndex);
    }
  }

  return (
    <View style={styles.container} onStartShouldSetResponderCapture={recordTouch}>
      <BottomSheet
        ref={sheet}
        index={expectedIndex}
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
    </View>
  );
}
