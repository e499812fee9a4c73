import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Size} from '@/domain/geo/mercator';

interface LayoutSize {
  /** Null until the first layout. A view that becomes hidden keeps its last size. */
  size: Size | null;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useLayoutSize(): LayoutSize {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({nativeEvent}: LayoutChangeEvent) => {
    const {width, height} = nativeEvent.layout;
    if (width > 0 && height > 0) {
      setSize(old => (old?.width === width && old.height === height ? old : {width, height}));
    }
  }, []);
  return {size, onLayout};
}
