import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centeredContent, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { FormScrollView } from './FormScrollView';

interface ScreenProps {
  header: ReactNode;
  /** Buttons, pinned in a row at the bottom. */
  footer?: ReactNode;
  hasTextInput?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, hasTextInput = false, children }: ScreenProps) {
  const styles = useStyles();
  return (
    // Android does not resize an edge-to-edge window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" enabled={hasTextInput} style={styles.screen}>
      {header}
      <View style={styles.body}>{children}</View>
      {footer && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <View style={styles.footerRow}>{children}</View>
    </View>
  );
}

/** The scrolling body of a `Screen`. */
export function ScrollBody({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <FormScrollView
      contentContainerStyle={[styles.scrollContent, { paddingBottom: spacing.lg + insets.bottom }]}
    >
      {children}
    </FormScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { ...centeredContent, flex: 1 },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  footerRow: {
    ...centeredContent,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  scrollContent: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
}));
