import type {ReactElement} from 'react';
import {Header, MenuButton} from '@/shared/ui/Header';

export function JournalScreen(): ReactElement {
  return <Header title="Journal" leading={<MenuButton />} />;
}
