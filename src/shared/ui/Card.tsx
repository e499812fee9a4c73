import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

export const CARD_CLASSES = 'rounded-card border border-divider bg-card';

export function Card({className, ...props}: ViewProps): ReactElement {
  return <View {...props} className={clsx(CARD_CLASSES, 'p-4', className)} />;
}
