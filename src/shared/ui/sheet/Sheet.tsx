import {Portal} from '@gorhom/portal';
import {useEffect, useId, useRef, useState, type ReactElement} from 'react';
import {SHEET_ANIMATION_MS, SheetLayer, type SheetProps} from './SheetLayer';

/** A modal bottom sheet for a choice or a short form. Its children mount anew on each opening. */
export function Sheet(props: SheetProps): ReactElement | null {
  const {isOpen} = props;
  // The portal host renders all sheets as one array, so each needs a key of its own.
  const id = useId();
  const [isMounted, setIsMounted] = useState(isOpen);
  const [openingCount, setOpeningCount] = useState(0);
  // The caller has usually cleared its state by the time the sheet slides out.
  const lastOpenProps = useRef(props);
  if (isOpen) {
    lastOpenProps.current = props;
  }

  useEffect(() => {
    if (isOpen) {
      setIsMounted(true);
      setOpeningCount(count => count + 1);
      return undefined;
    }
    const timer = setTimeout(() => setIsMounted(false), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  return isMounted && openingCount > 0 ? (
    <Portal key={openingCount}>
      <SheetLayer key={`${id}-${openingCount}`} {...lastOpenProps.current} isOpen={isOpen} />
    </Portal>
  ) : null;
}
