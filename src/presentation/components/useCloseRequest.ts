import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useBackButton } from '../hooks/useBackButton';

interface CloseRequestOptions {
  isVisible: boolean;
  isDismissible: boolean;
  hasUnsavedInput: boolean;
  onClose(): void;
}

/** Handles the user's requests to close a sheet, Android's Back button included. */
export function useCloseRequest(options: CloseRequestOptions) {
  const { isVisible } = options;
  const [isConfirming, setIsConfirming] = useState(false);
  // requestClose must keep its identity, or the backdrop remounts on each keystroke.
  const latestOptions = useRef(options);
  useEffect(() => {
    latestOptions.current = options;
  });

  const requestClose = useCallback(() => {
    const { isDismissible, hasUnsavedInput, onClose } = latestOptions.current;
    Keyboard.dismiss();
    if (!isDismissible) {
      return;
    }
    if (hasUnsavedInput) {
      setIsConfirming(true);
    } else {
      onClose();
    }
  }, []);

  useBackButton(requestClose, isVisible);

  return {
    requestClose,
    isConfirming: isConfirming && isVisible,
    cancelClose: () => setIsConfirming(false),
  };
}
