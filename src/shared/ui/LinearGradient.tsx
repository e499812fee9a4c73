import type {ReactElement} from 'react';
import {useServices} from '@/shared/container/useAppContainer';
import type {LinearGradientProps} from '@/shared/services/platformComponents';

export function LinearGradient(props: LinearGradientProps): ReactElement {
  const {components} = useServices();
  return <components.LinearGradient {...props} />;
}
