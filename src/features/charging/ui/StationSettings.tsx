import type {ReactElement} from 'react';

export function StationSettings(): ReactElement | null {
  return null;
}
