import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { IsClosingContext } from './OverlayProvider';
import { Scrim } from './Scrim';
import { useModalProps } from './useModalProps';

export interface ConfirmOptions {
  title: string;
  message: string;
  /** A side effect that the user may not expect, shown before `message`. */
  warning?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface DialogProps extends ConfirmOptions {
  onAnswer(isConfirmed: boolean): void;
}

export function Dialog({
  title,
  message,
  warning,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cancel = () => onAnswer(false);
  const modalProps = useModalProps(title, cancel);
  useAndroidBack(cancel, !useContext(IsClosingContext));

  return (
    <Scrim onPress={cancel}>
      <View style={styles.container}>
        <View role="alertdialog" {...modalProps} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.texts}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {warning !== undefined && <Banner message={warning} />}
            <Text color="textSecondary">{message}</Text>
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="neutral" onPress={cancel} />
        </View>
      </View>
    </Scrim>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  texts: { gap: spacing.md, paddingBottom: spacing.md },
}));
