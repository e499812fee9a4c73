import type {ReactElement} from 'react';

export function AccountHost(): ReactElement | null {
  return null;
}
