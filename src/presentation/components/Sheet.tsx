import { useState } from 'react';
import { SheetModal, type SheetProps } from './SheetModal';

/**
 * A bottom sheet as tall as its content. Each opening mounts `children` anew, and closing
 * unmounts them. They render in a portal, outside the navigation context of the screen.
 */
export function Sheet(props: SheetProps) {
  const [wasVisible, setWasVisible] = useState(false);
  const [openCount, setOpenCount] = useState(0);
  const [dismissedCount, setDismissedCount] = useState(0);

  if (props.isVisible !== wasVisible) {
    setWasVisible(props.isVisible);
    if (props.isVisible) {
      setOpenCount(openCount + 1);
    }
  }

  if (openCount === dismissedCount) {
    return null;
  }
  return (
    <SheetModal
      key={openCount}
      {...props}
      onDismissed={() => setDismissedCount(openCount)}
    />
  );
}
