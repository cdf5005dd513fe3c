import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MOTION_DURATION_MS, spacing } from '../../theme/metrics';
import { ColorSchemeContext, createThemedStyles, useColors } from '../../theme/theme';
import { typography } from '../../theme/typography';
import { MAX_CONTROL_FONT_SCALE } from '../../theme/fontScale';
import { IconButton } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Field, useFieldBoxStyles, type FieldTexts } from './Field';

export interface TextFieldProps extends FieldTexts, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  unit?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  unit,
  trailing,
  autoFocus,
  ref,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const colorScheme = useContext(ColorSchemeContext);
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);

  // Focusing at mount can keep the previous field's keyboard open, and Android then sends no
  // keyboard event for a new sheet to move on.
  useEffect(() => {
    if (!autoFocus) {
      return undefined;
    }
    const timer = setTimeout(() => input.current?.focus(), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View style={[boxStyles.box, isFocused && boxStyles.focused, !!error && boxStyles.invalid]}>
        {icon && <Icon name={icon} />}
        <TextInput
          ref={input}
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          autoComplete="off"
          keyboardAppearance={colorScheme}
          enterKeyHint={inputProps.multiline ? 'enter' : 'done'}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {unit !== undefined && (
          <Text color="textSecondary" style={styles.unit}>
            {unit}
          </Text>
        )}
        {trailing}
      </View>
    </Field>
  );
}

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
  readOnly?: boolean;
}

export function SearchField({ label, placeholder = label, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      size={20}
      label={t('common.clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      role="searchbox"
      label={label}
      isLabelHidden
      placeholder={placeholder}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: 0,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multilineInput: { height: 132, paddingTop: spacing.md, textAlignVertical: 'top' },
  unit: { paddingRight: spacing.md },
}));
