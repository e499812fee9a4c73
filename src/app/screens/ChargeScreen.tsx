import type {ReactElement} from 'react';
import {ChargingScreen} from '@/features/charging/ui/ChargingScreen';

export function ChargeScreen(): ReactElement {
  return <ChargingScreen />;
}
