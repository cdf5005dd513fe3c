import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shrinkFirst, spacing } from '../../theme/metrics';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { FormScrollView } from '../ui/FormScrollView';
import { SecondaryText, Text } from '../ui/Text';
import { SheetFrame } from './SheetFrame';
import { useDiscardGuard } from './useConfirm';

interface SheetProps {
  title: string;
  titleNote?: string;
  /** Adds a delete button beside the close button. */
  deletion?: { label: string; onPress(): void };
  onClose(): void;
  /** Closing asks for confirmation. */
  isDirty?: boolean;
  /** Closing is ignored, because a save is pending. */
  isBusy?: boolean;
  /** The sheet takes the full height and `children` do their own scrolling. */
  hasList?: boolean;
  children: ReactNode;
  /** Why an action was refused, pinned below `children`. */
  error?: string;
  /** The keypad and its keys: pinned below `children`, and hidden by the system keyboard. */
  keys?: ReactNode;
  /** Buttons, pinned in a row at the bottom. */
  footer?: ReactNode;
}

export function Sheet({
  title,
  titleNote,
  deletion,
  onClose,
  isDirty = false,
  isBusy = false,
  hasList = false,
  children,
  error,
  keys,
  footer,
}: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isLargeText = useIsLargeText();
  const gap = useIsShortWindow() ? spacing.sm - spacing.xxs : spacing.md - spacing.xxs;
  const guardDiscard = useDiscardGuard(isDirty);
  const paddingBottom = spacing.md + (isKeyboardVisible ? 0 : insets.bottom);
  useAnnouncement(error ?? '');

  function requestClose() {
    if (!isBusy) {
      guardDiscard(onClose);
    }
  }

  return (
    <SheetFrame
      label={title}
      isFullHeight={hasList}
      canDragToClose={!isDirty && !isBusy}
      onRequestClose={requestClose}
    >
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={isLargeText ? 'heading' : 'title'}
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </Text>
          {titleNote !== undefined && !isLargeText && (
            <SecondaryText numberOfLines={1} style={styles.titleNote}>
              · {titleNote}
            </SecondaryText>
          )}
        </View>
        {deletion && <IconButton icon="trash-can-outline" color="error" {...deletion} />}
        <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
      </View>
      <View style={[styles.content, hasList && styles.list, { gap, paddingBottom }]}>
        {hasList ? (
          <View style={[styles.list, { gap }]}>{children}</View>
        ) : (
          <FormScrollView
            style={styles.scroll}
            contentContainerStyle={{ gap }}
            alwaysBounceVertical={false}
          >
            {children}
          </FormScrollView>
        )}
        {error !== undefined && <Banner tone="error" message={error} />}
        {!isKeyboardVisible && keys}
        {footer && <Columns>{footer}</Columns>}
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  titles: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  title: { flexShrink: 1 },
  titleNote: shrinkFirst,
  content: { flexShrink: 1, paddingHorizontal: spacing.lg },
  list: { flex: 1 },
  scroll: { flexGrow: 0, flexShrink: 1 },
});
