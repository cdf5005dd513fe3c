import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { MOTION_DURATION_MS, radius, shadows, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { TextButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { joinLabel } from '../ui/joinLabel';

const TONE_ICONS = {
  success: { name: 'check-circle', color: 'inversePrimary' },
  info: { name: 'information', color: 'onInverse' },
  error: { name: 'alert-circle', color: 'onError' },
} as const;

const SUCCESS_VISIBILITY_MS = 3000;
const DEFAULT_VISIBILITY_MS = 5000;

export interface ToastOptions {
  tone: keyof typeof TONE_ICONS;
  message: string;
  detail?: string;
  action?: { label: string; onPress(): void };
}

let hasAction = false;

export function showToast(options: ToastOptions): void {
  hasAction = options.action !== undefined;
  const visibilityTime = options.tone === 'success' ? SUCCESS_VISIBILITY_MS : DEFAULT_VISIBILITY_MS;
  Toast.show({ type: 'app', props: options, visibilityTime });
  AccessibilityInfo.announceForAccessibility(joinLabel(options.message, options.detail));
}

/** Withdraws an offered Undo, which would change the cart behind a sheet that shows its total. */
export function hideActionToast(): void {
  if (hasAction) {
    hasAction = false;
    Toast.hide();
  }
}

function ToastCard({ props, isVisible, hide }: ToastConfigParams<ToastOptions>) {
  const styles = useStyles();
  const { tone, message, detail, action } = props;
  const textColor = tone === 'error' ? 'onError' : 'onInverse';
  return (
    <View
      role="status"
      aria-hidden={!isVisible}
      // Without an action, taps pass through to the header beneath.
      style={[
        styles.toast,
        tone === 'error' && styles.errorToast,
        { pointerEvents: isVisible && action ? 'auto' : 'none' },
      ]}
    >
      <Icon {...TONE_ICONS[tone]} />
      <View style={styles.texts}>
        <Text variant="chip" color={textColor}>
          {message}
        </Text>
        {detail !== undefined && (
          <Text variant="secondary" color={textColor}>
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <TextButton
          label={action.label}
          color="inversePrimary"
          // The toast's swipe handler would take over a tap that moves by 2 points.
          cancelable={false}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

// The library renders its default type, `success`, until the first toast is shown.
const toastConfig: ToastConfig = { app: params => <ToastCard {...params} />, success: () => null };

/** Shows toasts. Of several mounted hosts, the one that rendered last receives them. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  return (
    <Toast
      config={toastConfig}
      topOffset={insets.top + spacing.xs}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    width: '92%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  errorToast: { backgroundColor: colors.error },
  texts: { flex: 1, paddingVertical: spacing.sm },
}));
