import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {Identified, Repository} from './repository';

export function useRecords<T extends Identified>(repository: Repository<T>): T[] {
  const records = useStore(repository.store, state => state.records);
  return useMemo(() => [...records.values()], [records]);
}

export function useRecord<T extends Identified>(
  repository: Repository<T>,
  id: string | null,
): T | undefined {
  return useStore(repository.store, state => (id === null ? undefined : state.records.get(id)));
}
