import { useEffect, useRef } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type ScrollViewProps,
} from 'react-native';

/** Leaves room for the hint or error beneath the focused field. */
const FIELD_MARGIN = 48;

/** Scrolls its focused field into the space above the keyboard, which iOS does not do by itself. */
export function FormScrollView({ children, contentContainerStyle, ...props }: ScrollViewProps) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewportHeight = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) {
        return;
      }
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_x, top, _width, height) => {
          const y = Math.min(top + height + FIELD_MARGIN - viewportHeight.current, top);
          scrollView.current?.scrollTo({ y: Math.max(y, 0) });
        },
        // The measurement fails when the focused field belongs to another screen or sheet.
        () => undefined,
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      onLayout={event => (viewportHeight.current = event.nativeEvent.layout.height)}
      {...props}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
