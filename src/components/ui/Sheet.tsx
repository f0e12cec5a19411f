import { Portal } from '@gorhom/portal';
import { type ReactNode, useId, useRef } from 'react';

import { CLOSE_DURATION_MS, SheetFrame, type SheetFrameHandle, type SheetProps } from './SheetFrame';

/** A bottom sheet that is open while it is mounted. It animates out after it unmounts. */
export function Sheet(sheetProps: SheetProps): ReactNode {
  // The portal host renders an array, in which a sheet without a key would take over another's state.
  const frameKey = useId();
  const frameRef = useRef<SheetFrameHandle>(null);

  function closeAndRemove(removePortal: () => void): void {
    if (!frameRef.current) return removePortal();
    frameRef.current.animateOut();
    setTimeout(removePortal, CLOSE_DURATION_MS);
  }

  return (
    <Portal handleOnUnmount={closeAndRemove}>
      <SheetFrame key={frameKey} ref={frameRef} {...sheetProps} />
    </Portal>
  );
}
