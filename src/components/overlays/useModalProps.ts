import { useEffect } from 'react';
import { AccessibilityInfo, type ViewProps } from 'react-native';

/** Announces a sheet or dialog when it opens, and returns the accessibility props of its view. */
export function useModalProps(title: string, onEscape: () => void): ViewProps {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return {
    'aria-label': title,
    'aria-modal': true,
    // `View` does not map `aria-modal` to this prop.
    accessibilityViewIsModal: true,
    // A flattened view has no native children, so VoiceOver's escape gesture would not reach it.
    collapsable: false,
    onAccessibilityEscape: onEscape,
  };
}
