import type {ReactElement} from 'react';
import {useServices} from '@/shared/container/useAppContainer';
import type {ImageViewerProps} from '@/shared/services/platformComponents';

/** A full-screen photo pager, open for as long as it is mounted. */
export function ImageViewer(props: ImageViewerProps): ReactElement {
  const {components} = useServices();
  return <components.ImageViewer {...props} />;
}
