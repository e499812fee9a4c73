import type {ReactElement} from 'react';

export function ImportSettings(): ReactElement | null {
  return null;
}
