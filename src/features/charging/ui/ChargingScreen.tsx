import {clsx} from 'clsx';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {listFilterLabels} from '@/domain/stations/stationFilter';
import {StaleStatusBanner} from '@/entities/station/ui/StaleStatusBanner';
import {useLayoutSize} from '@/shared/lib/useLayoutSize';
import {ThemeScope, useScheme} from '@/shared/theme/ThemeScope';
import {FocusedStatusBar} from '@/shared/ui/FocusedStatusBar';
import {PANEL_OVERLAP} from '@/shared/ui/map/MapPanelLayout';
import {useChargingPreference} from '../model/useChargingPreferences';
import {useChargingScreen} from '../model/useChargingScreen';
import {ChargingMap} from './ChargingMap';
import {FilterSheet} from './FilterSheet';
import {useThemeMapStyle} from './MapStyleSheet';
import {QuickFilters} from './QuickFilters';
import {SearchBar} from './SearchBar';
import {StationPanel} from './StationPanel';

const SHEET_HANDLE_HEIGHT = 24;
// These two hold until the first layout.
const ESTIMATED_SUMMARY_HEIGHT = 108;
const ESTIMATED_CONTROLS_HEIGHT = 160;

export function ChargingScreen(): ReactElement {
  const controls = useLayoutSize();
  const controlsHeight = controls.size?.height ?? ESTIMATED_CONTROLS_HEIGHT;
  const model = useChargingScreen(controlsHeight);
  const {results, isListShown} = model;
  const insets = useSafeAreaInsets();
  const scheme = useScheme();
  const themeMapStyle = useThemeMapStyle();
  const mapStyle = useChargingPreference('mapStyle') ?? themeMapStyle;
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const frame = useSafeAreaFrame();
  const screen = useLayoutSize();
  const summary = useLayoutSize();
  const collapsedHeight = SHEET_HANDLE_HEIGHT + (summary.size?.height ?? ESTIMATED_SUMMARY_HEIGHT);
  // The keyboard can leave less room than the collapsed panel takes.
  const expandedHeight = Math.max(
    collapsedHeight + 1,
    (screen.size ?? frame).height - controlsHeight,
  );
  const mapScheme = mapStyle === 'standard' ? 'light' : 'dark';

  function closeFilters(): void {
    setIsFilterOpen(false);
    model.showFilterCountries();
  }

  return (
    <View onLayout={screen.onLayout} className="flex-1 overflow-hidden bg-background">
      <ThemeScope scheme={isListShown ? scheme : mapScheme}>
        <FocusedStatusBar />
      </ThemeScope>
      <View
        aria-hidden={isListShown}
        className={clsx('flex-1', isListShown && 'pointer-events-none')}
        style={{marginBottom: collapsedHeight - PANEL_OVERLAP}}>
        <ChargingMap model={model} mapStyle={mapStyle} />
      </View>
      <View
        onLayout={controls.onLayout}
        className="absolute inset-x-0 top-0 gap-1.5 pb-1.5"
        style={{paddingTop: insets.top + 8, pointerEvents: 'box-none'}}>
        <SearchBar
          text={model.searchText}
          onChangeText={model.setSearchText}
          activeFilterCount={listFilterLabels(results.filter).length}
          onOpenFilters={() => setIsFilterOpen(true)}
        />
        <QuickFilters
          isFavoritesOnly={results.isFavoritesOnly}
          onToggleFavorites={model.toggleFavorites}
        />
        {results.staleStation && (
          <View className="mx-4 mb-1">
            <StaleStatusBanner
              updatedAt={results.staleStation.updatedAt}
              note={results.filter.isAvailableOnly ? '“Available only” paused.' : undefined}
            />
          </View>
        )}
      </View>
      <StationPanel
        model={model}
        collapsedHeight={collapsedHeight}
        expandedHeight={expandedHeight}
        onSummaryLayout={summary.onLayout}
      />
      <FilterSheet isOpen={isFilterOpen} results={results} onClose={closeFilters} />
    </View>
  );
}
