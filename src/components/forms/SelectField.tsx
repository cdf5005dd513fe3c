import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { joinLabel } from '../ui/joinLabel';
import { Field, useFieldBoxStyles, type FieldTexts } from './Field';

interface SelectFieldProps extends FieldTexts {
  value: string;
  isPlaceholder?: boolean;
  leading?: ReactNode;
  isLocked?: boolean;
  onPress(): void;
  /** Replaces the chevron with a clear button. */
  clearing?: { label: string; onPress(): void };
}

/** A field whose value is chosen in a picker. */
export function SelectField({
  value,
  isPlaceholder = false,
  leading,
  isLocked = false,
  onPress,
  clearing,
  ...texts
}: SelectFieldProps) {
  const boxStyles = useFieldBoxStyles();
  return (
    <Field {...texts}>
      <View
        style={[boxStyles.box, isLocked && boxStyles.disabled, !!texts.error && boxStyles.invalid]}
      >
        <Touchable
          label={joinLabel(texts.label, value)}
          disabled={isLocked}
          onPress={onPress}
          style={[styles.button, !clearing && styles.buttonWithIcon]}
        >
          {leading}
          <Text
            color={isPlaceholder || isLocked ? 'textSecondary' : 'text'}
            numberOfLines={1}
            style={styles.value}
          >
            {value}
          </Text>
          {!clearing && <Icon name={isLocked ? 'lock-outline' : 'chevron-down'} />}
        </Touchable>
        {clearing && <IconButton icon="close-circle" size={20} {...clearing} />}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  buttonWithIcon: { paddingRight: spacing.md - spacing.xxs },
  value: { flex: 1 },
});
