import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useIsLargeText } from '../../components/hooks/useIsLargeText';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { TabParamList } from '../../screens/routes';
import { centeredContent, radius, shadows, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Checkout: 'cash-register',
  History: 'receipt-text-outline',
  Reports: 'chart-box-outline',
  Settings: 'cog-outline',
};

// VoiceOver has no trait for the tab role and would not announce a tab as a control.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  // On Checkout the bar continues the cart panel, so it has no rounded edge of its own.
  const isFlush = state.routes[state.index]?.name === 'Checkout';
  return (
    <View
      style={[styles.bar, isFlush ? styles.flush : styles.raised, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const color = isSelected ? 'primaryText' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isSelected}
              label={t(`tabs.${name}`)}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isLargeText && styles.contentSizedTab]}
            >
              <View style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
                <Icon name={TAB_ICONS[name]} color={color} />
              </View>
              <Text variant="tab" color={color} numberOfLines={1}>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { ...centeredContent, borderTopWidth: 1, backgroundColor: colors.surface },
  flush: { borderTopColor: colors.border },
  raised: {
    borderTopColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: shadows.panel,
  },
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm - spacing.xxs,
  },
  contentSizedTab: { flexBasis: 'auto' },
  iconPill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  selectedIconPill: { backgroundColor: colors.primaryTint },
}));
