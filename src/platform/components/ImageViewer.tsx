import {useMemo, type ReactElement} from 'react';
import ImageViewing from 'react-native-image-viewing';
import type {ImageViewerProps} from '@/shared/services/platformComponents';
import {ThemeScope} from '@/shared/theme/ThemeScope';

export function ImageViewer({
  uris,
  initialIndex,
  onClose,
  renderFooter,
}: ImageViewerProps): ReactElement {
  const images = useMemo(() => uris.map(uri => ({uri})), [uris]);
  return (
    <ImageViewing
      visible
      images={images}
      imageIndex={initialIndex}
      onRequestClose={onClose}
      FooterComponent={({imageIndex}) => (
        <ThemeScope scheme="dark">{renderFooter(imageIndex)}</ThemeScope>
      )}
    />
  );
}
