import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '../../../components/money/AmountText';
import { RowCard } from '../../../components/ui/Card';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Text } from '../../../components/ui/Text';
import { joinLabel } from '../../../components/ui/joinLabel';
import type { ItemTotal } from '../../../domain/reports';
import { useFormatters, useMoney } from '../../../i18n/hooks';
import { radius, spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';

export function TopItems({ items }: { items: ItemTotal[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const money = useMoney();
  const { formatNumber } = useFormatters();
  return (
    <>
      <SectionHeader title={t('reports.topItems')} detail={t('reports.byQuantity')} />
      <RowCard>
        {items.map(({ description, quantity, revenueMinor }, index) => (
          <View
            key={description}
            accessible
            role="group"
            aria-label={joinLabel(
              description,
              t('reports.soldCount', { count: quantity }),
              money.format(revenueMinor),
            )}
            style={styles.row}
          >
            <View style={styles.rank}>
              <Text variant="secondaryStrong" color="primaryText" numberOfLines={1}>
                {index + 1}
              </Text>
            </View>
            <View style={styles.texts}>
              <Text variant="bodyStrong" numberOfLines={2}>
                {description}
              </Text>
              <View style={styles.figures}>
                <AmountText
                  text={money.format(revenueMinor)}
                  variant="secondary"
                  color="textSecondary"
                />
                <AmountText
                  text={`× ${formatNumber(quantity)}`}
                  align="right"
                  maxWidth={88}
                  style={styles.quantity}
                />
              </View>
            </View>
          </View>
        ))}
      </RowCard>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  rank: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',

    columnGap: spacing.sm,
  },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm, marginLeft: 'auto' },
  quantity: { minWidth: 44 },
}));
