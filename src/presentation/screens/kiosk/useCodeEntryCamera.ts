import { useEffect } from 'react';
import { useContainer } from '../../hooks/useContainer';
import type { KioskRoute } from './kioskRoute';

/**
 * Holds the camera open from the keypad through "Door open", during which the server requests the
 * snapshot. A camera that started only then would photograph an empty doorway.
 */
export function useCodeEntryCamera({ name }: KioskRoute): void {
  const { camera } = useContainer().kiosk;
  const needsCamera = name === 'keypad' || name === 'doorOpen';

  useEffect(() => {
    if (!needsCamera) {
      return undefined;
    }
    const pendingCapture = camera.openCamera();
    return () => {
      void pendingCapture.then(capture => capture?.release());
    };
  }, [camera, needsCamera]);
}
