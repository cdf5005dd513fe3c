import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';
import { useIsLargeText } from '../../../components/hooks/useIsLargeText';
import { useIsShortWindow } from '../../../components/hooks/useIsShortWindow';
import { AmountText, FittedAmount } from '../../../components/money/AmountText';
import { useShowOverlay } from '../../../components/overlays/OverlayProvider';
import { IconButton, TextButton } from '../../../components/ui/Button';
import { SecondaryText, Text } from '../../../components/ui/Text';
import { joinLabel } from '../../../components/ui/joinLabel';
import { calculateCartTotal } from '../../../domain/cart';
import { calculateSubtotal, countItems } from '../../../domain/lines';
import type { Cart } from '../../../domain/types';
import { useMoney } from '../../../i18n/hooks';
import type { CartKind } from '../../../state/selectors/cart';
import { radius, shadows, shrinkFirst, spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import { useCartActions } from '../hooks/useCartActions';
import { CartLineRow } from './CartLineRow';
import { DiscountSheet } from './DiscountSheet';

/** The minimum heights of the panel. The grid above scrolls when it needs more than the rest. */
const PANEL_HEIGHT = 272;
const SHORT_PANEL_HEIGHT = 232;
const CASH_ROW_HEIGHT = 56;

interface CartProps {
  cartKind: CartKind;
  cart: Cart;
}

interface CartPanelProps extends CartProps {
  title: string;
  /** Replaces the lines of an empty cart. */
  empty: ReactNode;
  /** A row above the total. */
  notice?: ReactNode;
  /** The main button, beside the total. */
  action: ReactNode;
}

export function CartPanel({ cartKind, cart, title, empty, notice, action }: CartPanelProps) {
  const styles = useStyles();
  const baseHeight = useIsShortWindow() ? SHORT_PANEL_HEIGHT : PANEL_HEIGHT;
  const minHeight = baseHeight + (cartKind === 'draft' ? CASH_ROW_HEIGHT : 0);
  const list = useRef<ScrollView>(null);
  const listHeight = useRef(0);

  function revealAddedLine(_width: number, height: number) {
    if (height > listHeight.current) {
      list.current?.scrollToEnd({ animated: false });
    }
    listHeight.current = height;
  }

  return (
    <View style={[styles.panel, { minHeight }]}>
      {cart.lines.length === 0 ? (
        empty
      ) : (
        <>
          <CartHeader cartKind={cartKind} cart={cart} title={title} />
          <ScrollView ref={list} onContentSizeChange={revealAddedLine} style={styles.lines}>
            {cart.lines.map((line, index) => (
              <CartLineRow key={line.id} cartKind={cartKind} line={line} hasDivider={index > 0} />
            ))}
          </ScrollView>
        </>
      )}
      {notice}
      <View style={styles.footer}>
        <CartTotal cart={cart} />
        <View style={styles.action}>{action}</View>
      </View>
    </View>
  );
}

function CartHeader({ cartKind, cart, title }: CartProps & { title: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showOverlay = useShowOverlay();
  const { clearCart, removeDiscount } = useCartActions(cartKind);
  const isLargeText = useIsLargeText();
  const itemCount = t('counts.items', { count: countItems(cart.lines) });
  const hasDiscount = cart.discountedTotalMinor !== null;
  const openDiscountSheet = () =>
    showOverlay(close => <DiscountSheet cartKind={cartKind} lines={cart.lines} onClose={close} />);

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {isLargeText ? itemCount : title}
        </Text>
        {!isLargeText && (
          <SecondaryText numberOfLines={1} style={styles.itemCount}>
            · {itemCount}
          </SecondaryText>
        )}
      </View>
      {calculateSubtotal(cart.lines) > 0 && (
        <TextButton
          label={t(hasDiscount ? 'deal.remove' : 'deal.title')}
          onPress={hasDiscount ? removeDiscount : openDiscountSheet}
        />
      )}
      <IconButton
        icon="trash-can-outline"
        color="error"
        label={t('cart.clear')}
        onPress={() => clearCart(cart.lines)}
      />
    </View>
  );
}

function CartTotal({ cart }: { cart: Cart }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const money = useMoney();
  const total = money.format(calculateCartTotal(cart));
  const subtotal =
    cart.discountedTotalMinor === null ? null : money.format(calculateSubtotal(cart.lines));
  const label = joinLabel(
    t('common.total'),
    total,
    subtotal && t('deal.insteadOf', { amount: subtotal }),
  );
  useAnnouncement(cart.lines.length > 0 ? label : '');

  return (
    <View accessible role="group" aria-label={label} style={styles.total}>
      <View style={styles.totalLabels}>
        <SecondaryText numberOfLines={1}>{t('common.total')}</SecondaryText>
        {subtotal && (
          <AmountText text={subtotal} variant="secondary" color="textSecondary" isStruck />
        )}
      </View>
      <FittedAmount text={total} variant="amount" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    flex: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.panel,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  titles: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  itemCount: shrinkFirst,
  lines: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  action: { width: '48%' },
  total: { flex: 1 },
  totalLabels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
