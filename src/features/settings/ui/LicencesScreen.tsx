import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Header} from '@/shared/ui/Header';
import {ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import {Text} from '@/shared/ui/Text';
import licences from '../model/licences.json';

export function LicencesScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const [selected, setSelected] = useState<(typeof licences)[number] | null>(null);
  return (
    <View className="flex-1 bg-background">
      <Header title="Licences" />
      <FlashList
        data={licences}
        keyExtractor={({name}) => name}
        contentContainerStyle={{padding: 16, paddingBottom: insets.bottom + 16}}
        ListHeaderComponent={
          <Text color="foregroundMuted" className="mb-4">
            Wayvolt is built on these open-source projects.
          </Text>
        }
        renderItem={({item}) => (
          <View className="pb-2">
            <ListRow title={item.name} subtitle={item.licence} onPress={() => setSelected(item)} />
          </View>
        )}
      />
      <Sheet
        isOpen={selected !== null}
        title={selected?.name ?? ''}
        onClose={() => setSelected(null)}>
        <Text variant="caption">{selected?.text}</Text>
      </Sheet>
    </View>
  );
}
