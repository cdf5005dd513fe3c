import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FittedAmount } from '../../../components/money/AmountText';
import { Card } from '../../../components/ui/Card';
import { Columns } from '../../../components/ui/Columns';
import { IconCircle } from '../../../components/ui/Icon';
import { StatCard } from '../../../components/ui/StatCard';
import { SecondaryText } from '../../../components/ui/Text';
import { joinLabel } from '../../../components/ui/joinLabel';
import type { Report } from '../../../domain/reports';
import { useFormatters, useMoney } from '../../../i18n/hooks';
import { spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';

export function RevenueCards({ report }: { report: Report }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const money = useMoney();
  const { formatNumber } = useFormatters();
  const revenue = money.format(report.revenueMinor);
  return (
    <>
      <Card style={styles.revenueCard}>
        <View
          accessible
          role="group"
          aria-label={joinLabel(t('reports.totalRevenue'), revenue)}
          style={styles.texts}
        >
          <SecondaryText>{t('reports.totalRevenue')}</SecondaryText>
          <FittedAmount text={revenue} variant="amountLarge" />
        </View>
        <IconCircle name="cash-multiple" />
      </Card>
      <Columns>
        <StatCard
          icon="receipt-text-outline"
          label={t('reports.sales')}
          value={formatNumber(report.saleCount)}
        />
        <StatCard
          icon="scale-balance"
          label={t('reports.averageSale')}
          value={money.format(report.averageSaleMinor)}
        />
      </Columns>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  revenueCard: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderLeftWidth: 4,
    borderLeftColor: colors.primary,
  },
  texts: { flex: 1 },
}));
