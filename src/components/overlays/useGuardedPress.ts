import { createContext, useContext } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { acceptTap } from './doubleTap';

type PressHandler = (event: GestureResponderEvent) => void;

/** Tells whether the enclosing screen, sheet or dialog is open and has nothing above it. */
export const IsTopLayerContext = createContext<() => boolean>(() => true);

/**
 * Returns `onPress`, protected from the second touch of a double tap. That touch either still
 * reaches the old control, which is no longer in the top layer, or lands on the one that replaced it.
 */
export function useGuardedPress(onPress: PressHandler | null | undefined): PressHandler {
  const isTopLayer = useContext(IsTopLayerContext);
  return event => {
    if (isTopLayer() && acceptTap(event)) {
      onPress?.(event);
    }
  };
}
