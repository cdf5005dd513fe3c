import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { QuickItem, Seller } from '../../domain/types';
import { useMoney } from '../../i18n/hooks';
import { radius, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles, useColors, useSellerShades } from '../../theme/theme';
import { useContentWidth } from '../hooks/useContentWidth';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { SellerDot } from '../ui/SellerDot';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { joinLabel } from '../ui/joinLabel';
import { AmountText } from './AmountText';

export const TILE_COLUMN_COUNT = 3;

const DOT_SIZE = 24;
const TILE_PADDING = spacing.sm + 1;
/** A longer price needs the whole row, so the dot moves up beside the label. */
const MAX_PRICE_LENGTH_BESIDE_DOT = 8;
/** A longer label is set smaller, on two lines. */
const MAX_LARGE_LABEL_LENGTH = 9;

export function useTileSize(): { width: number; height: number } {
  const baseHeight = useIsShortWindow() ? sizes.tile - spacing.sm : sizes.tile;
  const gridWidth = useContentWidth();
  return {
    width: (gridWidth - (TILE_COLUMN_COUNT - 1) * spacing.sm) / TILE_COLUMN_COUNT,
    height: useIsLargeText() ? baseHeight + spacing.lg : baseHeight,
  };
}

interface ItemTileProps {
  item: QuickItem;
  /** The seller who would get the sale; `null` draws a neutral tile. */
  seller: Seller | null;
  /** The quantity in the cart. */
  quantity?: number;
  onPress(): void;
}

export function ItemTile({ item, seller, quantity = 0, onPress }: ItemTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const size = useTileSize();
  const shades = useSellerShades(seller?.color ?? '');
  const price = useMoney().format(item.priceMinor);
  const isInCart = quantity > 0;
  const [sellerBackground, sellerText] = isInCart
    ? [shades.fill, shades.onFill]
    : [shades.tint, shades.onTint];
  const color = seller ? sellerText : colors.text;
  const dot = seller && <SellerDot seller={seller} size={DOT_SIZE} isOutlined={isInCart} />;
  const isPriceLong = price.length > MAX_PRICE_LENGTH_BESIDE_DOT;
  const isLabelLong = useIsLargeText() || isPriceLong || item.label.length > MAX_LARGE_LABEL_LENGTH;
  const contentWidth = size.width - 2 * TILE_PADDING;

  return (
    <Touchable
      label={joinLabel(
        item.label,
        price,
        seller?.name,
        isInCart && t('checkout.inCart', { count: quantity }),
      )}
      onPress={onPress}
      style={[styles.tile, size, { backgroundColor: seller ? sellerBackground : colors.surface }]}
    >
      <View style={styles.labelRow}>
        <Text
          variant={isLabelLong ? 'tileSmall' : 'chip'}
          numberOfLines={isLabelLong ? 2 : 1}
          style={[styles.label, { color }]}
        >
          {item.label}
        </Text>
        {isPriceLong && dot}
      </View>
      <View style={styles.priceRow}>
        <AmountText
          text={price}
          variant="button"
          maxWidth={isPriceLong ? contentWidth : contentWidth - DOT_SIZE}
          style={{ color }}
        />
        {!isPriceLong && dot}
      </View>
      {isInCart && (
        <View style={[styles.badge, isPriceLong && styles.badgeBesideDot]}>
          <Text variant="secondaryStrong" color="onInverse" numberOfLines={1}>
            ×{quantity}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    justifyContent: 'space-between',
    paddingHorizontal: TILE_PADDING,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  labelRow: { flexDirection: 'row', gap: spacing.xxs },
  label: { flex: 1, minWidth: 0 },

  priceRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  badge: {
    position: 'absolute',
    top: -spacing.sm + spacing.xxs,
    right: -spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.inverseSurface,
  },
  badgeBesideDot: { top: -spacing.sm, right: DOT_SIZE + TILE_PADDING, paddingVertical: 0 },
}));
