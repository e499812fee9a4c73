import X from 'lucide-react-native/icons/x';
import {useMemo, type ReactElement} from 'react';
import ImageViewing from 'react-native-image-viewing';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {ImageViewerProps} from '@/shared/services/platformComponents';
import {ThemeScope} from '@/shared/theme/ThemeScope';
import {IconButton} from '@/shared/ui/IconButton';

export function ImageViewer({
  uris,
  initialIndex,
  onClose,
  renderFooter,
}: ImageViewerProps): ReactElement {
  const images = useMemo(() => uris.map(uri => ({uri})), [uris]);
  const insets = useSafeAreaInsets();
  return (
    <ImageViewing
      visible
      images={images}
      imageIndex={initialIndex}
      onRequestClose={onClose}
      // The library's own close button has no label, and lies under Android's status bar.
      HeaderComponent={() => (
        <ThemeScope
          scheme="dark"
          style={{alignSelf: 'flex-end', marginTop: insets.top + 10, marginRight: 16}}>
          <IconButton icon={X} label="Close" isFloating onPress={onClose} />
        </ThemeScope>
      )}
      FooterComponent={({imageIndex}) => (
        <ThemeScope scheme="dark">{renderFooter(imageIndex)}</ThemeScope>
      )}
    />
  );
}
