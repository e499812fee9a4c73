import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_RADIUS_KM, MIN_RADIUS_KM} from '@/domain/alerts/areaSubscription';
import {useUnits} from '@/entities/settings/model/settingsStore';
import type {ScreenProps} from '@/shared/navigation/routes';
import {floatingShadow} from '@/shared/theme/shadows';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {FormField} from '@/shared/ui/FormField';
import {Header} from '@/shared/ui/Header';
import {IconButton} from '@/shared/ui/IconButton';
import {Slider} from '@/shared/ui/Slider';
import {Text} from '@/shared/ui/Text';
import {formatRadius} from '../model/formatRadius';
import {useAreaEditor} from '../model/useAreaEditor';
import {useLocateAction} from '../model/useLocateAction';
import {AreaMap} from './AreaMap';

const MAP_PADDING = {top: 60, right: 32, bottom: 24, left: 32};

export function AreaEditorScreen({route}: ScreenProps<'AreaEditor'>): ReactElement {
  const {area} = route.params;
  const editor = useAreaEditor(area);
  const locate = useLocateAction(editor.setCenter);
  const radiusText = formatRadius(editor.radiusKm, useUnits());
  const paddingBottom = useSafeAreaInsets().bottom + 12;

  return (
    <View className="flex-1 bg-card">
      <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
        <Header
          title={area ? 'Edit area' : 'New area'}
          actions={area && <IconButton icon={Trash} label="Delete area" onPress={editor.remove} />}
        />
        <View className="min-h-32 flex-1 overflow-hidden">
          <AreaMap
            areas={editor.circle ? [{...editor.circle, id: 'edited', name: 'the area'}] : []}
            padding={MAP_PADDING}
            onPress={editor.setCenter}
          />
          <View
            style={floatingShadow}
            className="pointer-events-none mx-4 mt-3 self-center rounded-full border border-divider bg-card px-4 py-2">
            <Text variant="captionMedium">
              Tap the map to {editor.circle ? 'move' : 'place'} the circle
            </Text>
          </View>
          <View className="absolute bottom-10 right-4">
            <IconButton
              icon={LocateFixed}
              label="Centre on my location"
              isFloating
              onPress={locate}
            />
          </View>
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" className="shrink grow-0">
          <View className="gap-3 px-4 pt-4" style={{paddingBottom}}>
            <FormField
              control={editor.control}
              name="name"
              label="Name"
              placeholder="Home, work, the cabin…"
              returnKeyType="done"
            />
            <View>
              <View className="flex-row items-center justify-between">
                <Text variant="label">Radius</Text>
                <Text variant="rowTitle">{radiusText}</Text>
              </View>
              <Slider
                label="Radius"
                value={editor.radiusKm}
                valueText={radiusText}
                min={MIN_RADIUS_KM}
                max={MAX_RADIUS_KM}
                step={1}
                onChange={editor.setRadiusKm}
              />
            </View>
            {editor.errorMessage && (
              <Banner icon={CircleAlert} color="destructive" title={editor.errorMessage} />
            )}
            <Button label="Save area" isBusy={editor.isPending} onPress={editor.save} />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
