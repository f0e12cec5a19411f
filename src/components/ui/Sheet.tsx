import { Portal } from '@gorhom/portal';
import { type ReactNode, useRef } from 'react';

import { CLOSE_DURATION_MS, SheetFrame, type SheetFrameHandle, type SheetProps } from './SheetFrame';

/** A bottom sheet that is open while it is mounted. It animates out after it unmounts. */
export function Sheet(sheetProps: SheetProps): ReactNode {
  const frameRef = useRef<SheetFrameHandle>(null);

  function closeAndRemove(removePortal: () => void): void {
    if (!frameRef.current) return removePortal();
    frameRef.current.animateOut();
    setTimeout(removePortal, CLOSE_DURATION_MS);
  }

  return (
    <Portal handleOnUnmount={closeAndRemove}>
      <SheetFrame ref={frameRef} {...sheetProps} />
    </Portal>
  );
}
