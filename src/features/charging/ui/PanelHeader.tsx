import List from 'lucide-react-native/icons/list';
import Map from 'lucide-react-native/icons/map';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Chip} from '@/shared/ui/Chip';
import {Text} from '@/shared/ui/Text';
import type {ChargingScreenModel} from '../model/useChargingScreen';

export function PanelHeader({
  title,
  model,
}: {
  title: string;
  model: ChargingScreenModel;
}): ReactElement {
  const {isListShown, setIsListShown} = model;
  return (
    <View className="flex-row items-center gap-3 px-5">
      <Text variant="subheader" role="heading" className="flex-1">
        {title}
      </Text>
      <Chip
        label={isListShown ? 'Map' : 'List'}
        icon={isListShown ? Map : List}
        onPress={() => setIsListShown(!isListShown)}
      />
    </View>
  );
}
