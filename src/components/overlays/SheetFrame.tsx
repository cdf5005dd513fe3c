import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centeredContent, MOTION_DURATION_MS, radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { IsClosingContext } from './OverlayProvider';
import { Scrim } from './Scrim';
import { useModalProps } from './useModalProps';

const HANDLE_HEIGHT = 16;
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

interface SheetFrameProps {
  label: string;
  isFullHeight: boolean;
  canDragToClose: boolean;
  onRequestClose(): void;
  children: ReactNode;
}

/** Presents `children` at the bottom of the window, above the keyboard and below the status bar. */
export function SheetFrame({
  label,
  isFullHeight,
  canDragToClose,
  onRequestClose,
  children,
}: SheetFrameProps) {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top + spacing.sm;
  const windowHeight = useWindowDimensions().height;
  const [availableHeight, setAvailableHeight] = useState(windowHeight - topInset);
  const maxHeight = availableHeight - HANDLE_HEIGHT;
  const sheet = useRef<BottomSheet>(null);
  const isClosing = useContext(IsClosingContext);

  const modalProps = useModalProps(label, onRequestClose);

  useAndroidBack(onRequestClose, !isClosing);
  useEffect(() => {
    if (isClosing) {
      sheet.current?.close();
    }
  }, [isClosing]);

  return (
    <>
      <Scrim onPress={onRequestClose} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, styles.passThrough]}
      >
        <View
          style={[styles.container, styles.passThrough, { marginTop: topInset }]}
          onLayout={event => setAvailableHeight(event.nativeEvent.layout.height)}
        >
          <BottomSheet
            ref={sheet}
            // The default makes the whole sheet one accessibility element with an English label.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={ANIMATION_CONFIG}
            enablePanDownToClose={canDragToClose}
            // A drag on the content would cancel a hurried key press.
            enableContentPanningGesture={false}
            handleComponent={Handle}
            backgroundComponent={null}
            style={styles.sheet}
            onClose={() => !isClosing && onRequestClose()}
          >
            <BottomSheetView>
              <View
                role="dialog"
                {...modalProps}
                style={isFullHeight ? { height: maxHeight } : { maxHeight }}
              >
                {children}
              </View>
            </BottomSheetView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  passThrough: { pointerEvents: 'box-none' },
  container: { ...centeredContent, flex: 1 },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  handleBar: {
    width: 36,
    height: 4,
    marginBottom: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
}));
