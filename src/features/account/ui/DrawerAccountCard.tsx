import type {ReactElement} from 'react';

export function DrawerAccountCard(_props: {onPress: () => void}): ReactElement | null {
  return null;
}
