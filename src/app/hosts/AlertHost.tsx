import type {ReactElement} from 'react';

export function AlertHost(): ReactElement | null {
  return null;
}
