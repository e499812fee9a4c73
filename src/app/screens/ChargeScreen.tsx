import type {ReactElement} from 'react';
import {Header, MenuButton} from '@/shared/ui/Header';

export function ChargeScreen(): ReactElement {
  return <Header title="Charge" leading={<MenuButton />} />;
}
