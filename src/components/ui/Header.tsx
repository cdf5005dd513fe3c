import { StackActions, useNavigation } from '@react-navigation/native';
import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { centeredContent, sizes, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { FittedAmount } from '../money/AmountText';
import { IconButton } from './Button';
import type { IconName } from './Icon';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  action?: { icon: IconName; label: string; onPress(): void };
  children?: ReactNode;
}

export function Header({ title, subtitle, hasBackButton = true, action, children }: HeaderProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const titleVariant = useIsLargeText() ? 'button' : 'title';
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors.headerEnd }}>
      <HeaderGradient />
      <View style={styles.bar}>
        <View style={styles.side}>{hasBackButton && <BackButton />}</View>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={titleVariant}
            color="onHeader"
            align="center"
            numberOfLines={1}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="secondary" color="onHeader" align="center" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        <View style={styles.side}>{action && <IconButton {...action} color="onHeader" />}</View>
      </View>
      {children}
    </View>
  );
}

interface HeaderAmountProps {
  label: string;
  amount: string;
  note?: string;
}

/** The main figure of a detail screen, shown inside its `Header`. */
export function HeaderAmount({ label, amount, note }: HeaderAmountProps) {
  return (
    <View style={styles.amount}>
      <Text variant="detail" color="onHeader" align="center" numberOfLines={2}>
        {label}
      </Text>
      <FittedAmount text={amount} variant="amountMain" color="onHeader" align="center" />
      {note !== undefined && (
        <Text variant="secondary" color="onHeader" align="center" numberOfLines={2}>
          {note}
        </Text>
      )}
    </View>
  );
}

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      size={30}
      color="onHeader"
      label={t('common.back')}
      // The second touch of a double tap arrives after this screen has lost the focus.
      onPress={() => navigation.isFocused() && navigation.dispatch(StackActions.pop())}
    />
  );
}

function HeaderGradient() {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.headerStart} />
            <Stop offset="1" stopColor={colors.headerEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...centeredContent,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  side: { width: sizes.touchTarget },
  titles: { flex: 1 },
  amount: { ...centeredContent, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
