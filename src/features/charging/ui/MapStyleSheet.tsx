import Map from 'lucide-react-native/icons/map';
import Moon from 'lucide-react-native/icons/moon';
import Satellite from 'lucide-react-native/icons/satellite';
import type {ReactElement} from 'react';
import type {MapStyle} from '@/shared/services/mapTypes';
import {useScheme} from '@/shared/theme/ThemeScope';
import {ChoiceChips, type Choice} from '@/shared/ui/ChoiceChips';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import {useSaveChargingPreferences} from '../model/useChargingPreferences';

const STYLE_CHOICES: Choice<MapStyle>[] = [
  {value: 'standard', label: 'Standard', icon: Map},
  {value: 'satellite', label: 'Satellite', icon: Satellite},
  {value: 'dark', label: 'Dark', icon: Moon},
];

export function useThemeMapStyle(): MapStyle {
  return useScheme() === 'dark' ? 'dark' : 'standard';
}

interface MapStyleSheetProps {
  isOpen: boolean;
  mapStyle: MapStyle;
  onClose: () => void;
}

export function MapStyleSheet({isOpen, mapStyle, onClose}: MapStyleSheetProps): ReactElement {
  const savePreferences = useSaveChargingPreferences();
  const themeStyle = useThemeMapStyle();

  function chooseStyle(style: MapStyle): void {
    // Choosing the theme's own style makes the map follow the theme again.
    savePreferences({mapStyle: style === themeStyle ? null : style});
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title="Map style" onClose={onClose}>
      <ChoiceChips
        label="Map style"
        choices={STYLE_CHOICES}
        value={mapStyle}
        onChange={chooseStyle}
      />
    </Sheet>
  );
}
