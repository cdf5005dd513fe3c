import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShowOverlay } from '../../../components/overlays/OverlayProvider';
import { Button } from '../../../components/ui/Button';
import { Badge } from '../../../components/ui/Badge';
import { SellerDot } from '../../../components/ui/SellerDot';
import { SecondaryText, Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { joinLabel } from '../../../components/ui/joinLabel';
import type { SellerDaySettlement } from '../../../domain/endOfDay';
import { getBalanceStatus } from '../../../domain/settlement';
import { useMoney } from '../../../i18n/hooks';
import { sizes, spacing } from '../../../theme/metrics';
import { PayoutSheet } from '../../shared/PayoutSheet';

interface SettlementRowProps {
  settlement: SellerDaySettlement;
  onOpenStatement(): void;
}

export function SettlementRow({ settlement, onOpenStatement }: SettlementRowProps) {
  const { balance, netEarningsMinor, otherDaysMinor } = settlement;
  const { seller, balanceDueMinor, paidMinor } = balance;
  const { t } = useTranslation();
  const money = useMoney();
  const showOverlay = useShowOverlay();
  const status = getBalanceStatus(balance);
  const isSettled = status === 'paid' || status === 'nothingOwed';
  const balanceText = { amount: money.format(Math.abs(balanceDueMinor)) };
  const dayText = t('endOfDay.thisDay', { amount: money.format(netEarningsMinor) });
  const needsExplanation = !isSettled && balanceDueMinor !== netEarningsMinor;
  const differences = [
    { key: 'otherDays', amountMinor: otherDaysMinor },
    { key: paidMinor < 0 ? 'returned' : 'alreadyPaid', amountMinor: Math.abs(paidMinor) },
  ] as const;
  const explanations = differences
    .filter(({ amountMinor }) => needsExplanation && amountMinor > 0)
    .map(({ key, amountMinor }) =>
      t(`endOfDay.differences.${key}`, { amount: money.format(amountMinor) }),
    );

  return (
    <View style={styles.row}>
      <Touchable
        label={joinLabel(
          seller.name,
          dayText,
          ...explanations,
          isSettled && t(`endOfDay.${status}`),
        )}
        onPress={onOpenStatement}
        style={styles.seller}
      >
        <SellerDot seller={seller} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {seller.name}
          </Text>
          <SecondaryText>{dayText}</SecondaryText>
          {explanations.map(text => (
            <SecondaryText key={text} color="warning">
              {text}
            </SecondaryText>
          ))}
        </View>
        {isSettled && <Badge icon="check" label={t(`endOfDay.${status}`)} />}
      </Touchable>
      {!isSettled && (
        <Button
          isSmall
          variant={status === 'owed' ? 'secondary' : 'danger'}
          label={t(status === 'owed' ? 'payout.payOut' : 'endOfDay.overpaid', balanceText)}
          labelSuffix={seller.name}
          onPress={() => showOverlay(close => <PayoutSheet balance={balance} onClose={close} />)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The button moves below the name when both do not fit on one line.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  seller: {
    flexGrow: 1,
    flexBasis: 156,
    minHeight: sizes.touchTarget + spacing.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md - spacing.xxs,
  },
  texts: { flex: 1 },
  button: { paddingHorizontal: spacing.md - spacing.xxs },
});
