import {useMemo} from 'react';
import type {Vehicle} from '@/domain/energy/vehicle';
import {useRepositories} from '@/shared/container/useAppContainer';
import {useRecords} from '@/shared/storage/useRecords';

/** Returns the garage's vehicles, ordered by name. */
export function useVehicles(): Vehicle[] {
  const vehicles = useRecords(useRepositories().vehicles);
  return useMemo(
    () => [...vehicles].sort((first, second) => first.name.localeCompare(second.name)),
    [vehicles],
  );
}
