import { createContext, useCallback, useContext, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { MOTION_DURATION_MS } from '../../theme/metrics';
import { guardAgainstDoubleTap } from './doubleTap';
import { IsTopLayerContext } from './useGuardedPress';
import { hideActionToast } from './toast';

/** Shows the sheet or dialog that `render` returns, until it calls `close`. */
type ShowOverlay = (render: (close: () => void) => ReactNode) => void;

interface Overlay {
  id: number;
  element: ReactNode;
  isClosing: boolean;
  isTopLayer(): boolean;
}

const ShowOverlayContext = createContext<ShowOverlay | null>(null);

/** True while an overlay plays its exit animation. It receives no input during that time. */
export const IsClosingContext = createContext(false);

export function useShowOverlay(): ShowOverlay {
  const showOverlay = useContext(ShowOverlayContext);
  if (!showOverlay) {
    throw new Error('useShowOverlay must be called inside OverlayProvider');
  }
  return showOverlay;
}

/**
 * Stacks sheets and dialogs above `children`, in the same view tree. Unlike `Modal`, they can open
 * while another is closing and stay beneath toasts, and their state does not re-render the screen.
 */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const lastId = useRef(0);
  // Updated at once, unlike the state, so that it is current for the very next touch.
  const openIds = useRef<number[]>([]);
  const hasNoOverlay = useCallback(() => openIds.current.length === 0, []);

  const showOverlay = useCallback<ShowOverlay>(render => {
    const id = ++lastId.current;
    const isTopLayer = () => openIds.current.at(-1) === id;
    const close = () => {
      openIds.current = openIds.current.filter(openId => openId !== id);
      Keyboard.dismiss();
      setOverlays(current =>
        current.map(overlay => (overlay.id === id ? { ...overlay, isClosing: true } : overlay)),
      );
      setTimeout(
        () => setOverlays(current => current.filter(overlay => overlay.id !== id)),
        MOTION_DURATION_MS,
      );
    };
    const element = render(close);
    hideActionToast();
    guardAgainstDoubleTap();
    openIds.current = [...openIds.current, id];
    Keyboard.dismiss();
    setOverlays(current => [...current, { id, element, isClosing: false, isTopLayer }]);
  }, []);

  const topOverlay = overlays.filter(overlay => !overlay.isClosing).at(-1);
  return (
    <ShowOverlayContext value={showOverlay}>
      <View collapsable={false} aria-hidden={topOverlay !== undefined} style={styles.content}>
        <IsTopLayerContext value={hasNoOverlay}>{children}</IsTopLayerContext>
      </View>
      {overlays.map(overlay => (
        <View
          key={overlay.id}
          collapsable={false}
          aria-hidden={overlay !== topOverlay}
          style={[StyleSheet.absoluteFill, overlay.isClosing && styles.closing]}
        >
          <IsTopLayerContext value={overlay.isTopLayer}>
            <IsClosingContext value={overlay.isClosing}>{overlay.element}</IsClosingContext>
          </IsTopLayerContext>
        </View>
      ))}
    </ShowOverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  closing: { pointerEvents: 'none' },
});
