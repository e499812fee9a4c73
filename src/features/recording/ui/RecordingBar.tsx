import type {ReactElement} from 'react';

export function RecordingBar(_props: {onPress: () => void}): ReactElement | null {
  return null;
}
