import { createContext, useContext } from 'react';

/** Tells whether the enclosing screen, sheet or dialog is open and has nothing above it. */
export const IsTopLayerContext = createContext<() => boolean>(() => true);

/**
 * Returns `handler`, limited to the top layer. The second touch of a double tap is hit-tested
 * before the first has opened or closed an overlay, so it would otherwise repeat the action.
 */
export function useTopLayerHandler<Args extends unknown[]>(
  handler: ((...args: Args) => void) | null | undefined,
): (...args: Args) => void {
  const isTopLayer = useContext(IsTopLayerContext);
  return (...args) => {
    if (isTopLayer()) {
      handler?.(...args);
    }
  };
}
