import Navigation from 'lucide-react-native/icons/navigation';
import {useState, type ReactElement} from 'react';
import {Platform, View} from 'react-native';
import {
  buildDirectionsUrls,
  DIRECTIONS_APPS,
  type DirectionsApp,
} from '@/domain/stations/directions';
import type {Station} from '@/domain/stations/station';
import {useServices} from '@/shared/container/useAppContainer';
import {Button} from '@/shared/ui/Button';
import {ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import {Text} from '@/shared/ui/Text';
import {useToast} from '@/shared/ui/Toast';

export function DirectionsButton({station}: {station: Station}): ReactElement {
  const {links} = useServices();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);

  function openDirections(app: DirectionsApp): void {
    const {appUrl, webUrl} = buildDirectionsUrls(app, station, Platform.OS === 'android');
    setIsOpen(false);
    links
      .open(appUrl)
      .catch(() => links.open(webUrl))
      .catch(() => showToast({message: `We couldn't open ${app}. Try another app.`}));
  }

  return (
    <>
      <Button
        label="Directions"
        icon={Navigation}
        className="grow"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Get directions" onClose={() => setIsOpen(false)}>
        <View className="gap-2">
          {DIRECTIONS_APPS.map(app => (
            <ListRow key={app} icon={Navigation} title={app} onPress={() => openDirections(app)} />
          ))}
        </View>
        <Text variant="caption">If the app isn't installed, its website opens instead.</Text>
      </Sheet>
    </>
  );
}
