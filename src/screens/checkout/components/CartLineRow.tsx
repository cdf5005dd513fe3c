import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { FadeIn } from 'react-native-reanimated';
import { QuantityStepper } from '../../../components/forms/QuantityStepper';
import { AmountText } from '../../../components/money/AmountText';
import { useShowOverlay } from '../../../components/overlays/OverlayProvider';
import { Divider } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { SellerDot } from '../../../components/ui/SellerDot';
import { SecondaryText, Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { joinLabel } from '../../../components/ui/joinLabel';
import { calculateLineTotal } from '../../../domain/lines';
import { getSeller } from '../../../domain/sellers';
import type { CartLine } from '../../../domain/types';
import { useMoney } from '../../../i18n/hooks';
import { useAppSelector } from '../../../state/hooks';
import type { CartKind } from '../../../state/selectors/cart';
import { selectSellersById } from '../../../state/selectors/openEvent';
import { MOTION_DURATION_MS, sizes, spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import { useCartActions } from '../hooks/useCartActions';
import { LineSheet } from './LineSheet';

const REMOVE_ACTION_WIDTH = 120;
/** A longer line total leaves no room for the stepper; the quantity is then changed in the sheet. */
const MAX_TOTAL_LENGTH_WITH_STEPPER = 11;

const LINE_ENTERING = FadeIn.duration(MOTION_DURATION_MS);

interface CartLineRowProps {
  cartKind: CartKind;
  line: CartLine;
  hasDivider: boolean;
}

export const CartLineRow = memo(function CartLineRow({
  cartKind,
  line,
  hasDivider,
}: CartLineRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const money = useMoney();
  const showOverlay = useShowOverlay();
  const { updateLine, removeLine } = useCartActions(cartKind);
  const seller = useAppSelector(state => getSeller(selectSellersById(state), line.sellerId));
  const unitPrice = money.format(line.unitPriceMinor);
  const total = money.format(calculateLineTotal(line));
  const hasStepper = total.length <= MAX_TOTAL_LENGTH_WITH_STEPPER;

  const editLine = () =>
    showOverlay(close => <LineSheet cartKind={cartKind} line={line} onClose={close} />);
  const changeQuantity = (quantity: number) =>
    quantity === 0 ? removeLine(line) : updateLine(line.id, { quantity });

  return (
    <Animated.View entering={LINE_ENTERING}>
      {hasDivider && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
      <Swipeable
        renderRightActions={() => <RemoveAction />}
        onSwipeableWillOpen={() => removeLine(line)}
      >
        <View style={styles.row}>
          <Touchable
            label={joinLabel(
              line.description,
              seller.name,
              `${line.quantity} × ${unitPrice}`,
              total,
            )}
            accessibilityActions={[{ name: 'remove', label: t('cart.remove') }]}
            onAccessibilityAction={() => removeLine(line)}
            onPress={editLine}
            style={styles.summary}
          >
            <SellerDot seller={seller} size={28} />
            <View style={styles.texts}>
              <Text variant="bodyStrong" numberOfLines={1}>
                {line.description}
              </Text>
              <View style={styles.details}>
                <SecondaryText numberOfLines={1} style={styles.sellerName}>
                  {seller.name}
                </SecondaryText>
                <SecondaryText numberOfLines={1} style={styles.unitPrice}>
                  · {hasStepper ? unitPrice : `×${line.quantity}`}
                </SecondaryText>
              </View>
            </View>
          </Touchable>
          {hasStepper && (
            <QuantityStepper
              quantity={line.quantity}
              itemName={line.description}
              onChange={changeQuantity}
            />
          )}
          <AmountText text={total} align="right" style={styles.total} />
        </View>
      </Swipeable>
    </Animated.View>
  );
});

function RemoveAction() {
  const styles = useStyles();
  return (
    <View style={styles.removeAction}>
      <Icon name="trash-can-outline" size={24} color="onError" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  divider: { paddingHorizontal: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
  },
  summary: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md - spacing.xxs,
  },
  texts: { flex: 1 },
  details: { flexDirection: 'row', gap: spacing.xs, overflow: 'hidden' },
  sellerName: { flexShrink: 1 },
  unitPrice: { flexShrink: 0 },
  total: { minWidth: 64 },
  removeAction: {
    width: REMOVE_ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.error,
  },
}));
