import type {ReactElement} from 'react';
import {Header, MenuButton} from '@/shared/ui/Header';

export function RecordScreen(): ReactElement {
  return <Header title="Record" leading={<MenuButton />} />;
}
