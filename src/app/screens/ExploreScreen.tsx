import type {ReactElement} from 'react';
import {Header, MenuButton} from '@/shared/ui/Header';

export function ExploreScreen(): ReactElement {
  return <Header title="Explore" leading={<MenuButton />} />;
}
