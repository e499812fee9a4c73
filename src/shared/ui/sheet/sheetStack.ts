import {createContext, use, useEffect, useId} from 'react';
import {createStore, useStore, type StoreApi} from 'zustand';

type SheetStack = StoreApi<{openIds: string[]}>;

export function createSheetStack(): SheetStack {
  return createStore(() => ({openIds: [] as string[]}));
}

export const SheetStackContext = createContext(createSheetStack());

/** Registers a sheet while it is open, and returns whether it is the last one opened. */
export function useIsTopSheet(isOpen: boolean): boolean {
  const stack = use(SheetStackContext);
  const id = useId();
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    stack.setState(({openIds}) => ({openIds: [...openIds, id]}));
    return () => stack.setState(({openIds}) => ({openIds: openIds.filter(other => other !== id)}));
  }, [id, isOpen, stack]);
  return useStore(stack, ({openIds}) => openIds.at(-1) === id);
}
