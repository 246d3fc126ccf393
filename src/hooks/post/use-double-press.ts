import { useEffect, useRef } from 'react';

const DOUBLE_PRESS_TIMEOUT_MS = 280;

interface PressHandlers {
  onSinglePress: () => void;
  onDoublePress: () => void;
}

/** Returns an `onPress` handler that calls `onSinglePress` only once no second press has followed. */
export function useDoublePress({ onSinglePress, onDoublePress }: PressHandlers): () => void {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  function finishPress(handlePress: () => void) {
    clearTimeout(timerRef.current);
    timerRef.current = undefined;
    handlePress();
  }

  return () => {
    if (timerRef.current) finishPress(onDoublePress);
    else timerRef.current = setTimeout(() => finishPress(onSinglePress), DOUBLE_PRESS_TIMEOUT_MS);
  };
}
