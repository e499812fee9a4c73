import type {ReactElement} from 'react';

export function RecordingHost(): ReactElement | null {
  return null;
}
