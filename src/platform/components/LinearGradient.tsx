import type {ReactElement} from 'react';
import NativeLinearGradient from 'react-native-linear-gradient';
import type {LinearGradientProps} from '@/shared/services/platformComponents';

export function LinearGradient(props: LinearGradientProps): ReactElement {
  return <NativeLinearGradient {...props} />;
}
