import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';
import {useServices} from '@/shared/container/useAppContainer';
import {Banner} from '@/shared/ui/Banner';
import type {LocationProblem} from '../model/useLocationAccess';

const NOTICES: Record<LocationProblem, {title: string; message: string}> = {
  denied: {title: "We can't see your location", message: 'Allow it in Settings to record.'},
  disabled: {title: 'Location is turned off', message: "Turn it on in your phone's settings."},
  approximate: {
    title: 'Your location is approximate',
    message: 'Turn on Precise Location to record a route.',
  },
};

export function LocationNotice({problem}: {problem: LocationProblem}): ReactElement {
  const {permissions} = useServices();
  return (
    <Banner
      {...NOTICES[problem]}
      icon={MapPinOff}
      color="destructive"
      action={{label: 'Settings', onPress: () => void permissions.openSettings()}}
    />
  );
}
