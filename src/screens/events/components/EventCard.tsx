import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RevenueSplit } from '../../../components/charts/RevenueSplit';
import { IconButton } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Badge } from '../../../components/ui/Badge';
import { IconCircle } from '../../../components/ui/Icon';
import { SecondaryText, Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { joinLabel } from '../../../components/ui/joinLabel';
import { useFormatters } from '../../../i18n/hooks';
import type { EventOverview } from '../../../services/storage/repository';
import { spacing } from '../../../theme/metrics';

interface EventCardProps {
  overview: EventOverview;
  isToday: boolean;
  onOpen(): void;
  onShowMenu(): void;
}

export function EventCard({ overview, isToday, onOpen, onShowMenu }: EventCardProps) {
  const { event, sellers, summary } = overview;
  const { t } = useTranslation();
  const { formatDateRange, getMoneyFormat } = useFormatters();
  const revenue = getMoneyFormat(event.currency).format(summary.revenueMinor);
  const details = `${formatDateRange(event.startDate, event.endDate)} · ${event.currency}`;
  const counts = [
    t('counts.sales', { count: summary.saleCount }),
    t('counts.sellers', { count: sellers.filter(seller => !seller.hidden).length }),
  ].join(' · ');

  return (
    <View style={styles.container}>
      <Touchable
        label={joinLabel(event.name, details, isToday && t('common.today'), revenue, counts)}
        onPress={onOpen}
        onLongPress={onShowMenu}
      >
        <Card style={styles.card}>
          <View style={styles.titleRow}>
            <IconCircle name="storefront-outline" />
            <View style={styles.titles}>
              <View style={styles.nameRow}>
                <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
                  {event.name}
                </Text>
                {isToday && <Badge label={t('common.today')} />}
              </View>
              <SecondaryText numberOfLines={2}>{details}</SecondaryText>
            </View>
          </View>
          <RevenueSplit
            revenue={revenue}
            note={counts}
            sellers={sellers}
            earningsBySellerId={summary.earningsBySellerId}
          />
        </Card>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          icon="dots-vertical"
          label={t('events.menu', { name: event.name })}
          onPress={onShowMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.md },
  card: { gap: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.xl,
  },
  titles: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  menuButton: { position: 'absolute', top: spacing.md, right: 0 },
});
