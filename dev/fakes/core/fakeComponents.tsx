import {useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement} from 'react';
import {Image, Modal, Pressable, View} from 'react-native';
import {toLocalTime} from '@/domain/format/dates';
import {computeVisibleBounds} from '@/domain/geo/mercator';
import type {PlatformMapProps} from '@/shared/services/mapTypes';
import type {
  DateTimePickerProps,
  ImageViewerProps,
  PlatformComponents,
} from '@/shared/services/platformComponents';
import {ThemeScope} from '@/shared/theme/ThemeScope';
import {Button} from '@/shared/ui/Button';
import {TextField} from '@/shared/ui/TextField';

/** Lists its markers as buttons. Tests read the other layers from its props. */
export function FakeMap({
  ref,
  size,
  initialCamera,
  markers,
  onCameraIdle,
}: PlatformMapProps): ReactElement {
  const [camera, setCamera] = useState(initialCamera);
  const reportCamera = useEffectEvent(onCameraIdle);
  useEffect(() => void reportCamera(camera), [camera]);
  useImperativeHandle(ref, () => ({
    moveCamera: target => setCamera(target),
    moveMarker: () => {},
    takeSnapshot: () =>
      Promise.reject(
        new Error(`No tiles for bounds ${JSON.stringify(computeVisibleBounds(camera, size))}`),
      ),
  }));
  return (
    <View>
      {markers.map(marker => (
        <Pressable key={marker.id} role="button" aria-label={marker.label} onPress={marker.onPress}>
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}

function FakeImageViewer({
  uris,
  initialIndex,
  onClose,
  renderFooter,
}: ImageViewerProps): ReactElement {
  const [index, setIndex] = useState(initialIndex);
  return (
    <Modal onRequestClose={onClose} aria-label="Photo viewer">
      <ThemeScope scheme="dark" style={{flex: 1, backgroundColor: 'black'}}>
        <View className="flex-row justify-between p-2 pt-12">
          <Button
            label="Previous"
            variant="plain"
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Button label="Close" variant="plain" onPress={onClose} />
          <Button
            label="Next"
            variant="plain"
            isDisabled={index === uris.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </View>
        <Image source={{uri: uris[index]}} resizeMode="contain" style={{flex: 1}} />
        {renderFooter(index)}
      </ThemeScope>
    </Modal>
  );
}

/** A text field that takes `YYYY-MM-DD HH:mm`. */
function FakeDateTimePicker({
  label,
  time,
  utcOffsetMinutes,
  onChange,
}: DateTimePickerProps): ReactElement {
  function handleText(text: string): void {
    const localTime = Date.parse(`${text.replace(' ', 'T')}:00Z`);
    if (!Number.isNaN(localTime)) {
      onChange(localTime - utcOffsetMinutes * 60_000);
    }
  }
  const text = toLocalTime(time, utcOffsetMinutes).format('YYYY-MM-DD HH:mm');
  return <TextField label={label} isLabelHidden defaultValue={text} onChangeText={handleText} />;
}

export const fakeComponents: PlatformComponents = {
  MapView: FakeMap,
  LinearGradient: ({style, children}) => <View style={style}>{children}</View>,
  ImageViewer: FakeImageViewer,
  DateTimePicker: FakeDateTimePicker,
};
