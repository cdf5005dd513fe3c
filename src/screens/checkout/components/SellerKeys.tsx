import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsShortWindow } from '../../../components/hooks/useIsShortWindow';
import { useTileSize } from '../../../components/money/ItemTile';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { Seller } from '../../../domain/types';
import type { CartKind } from '../../../state/selectors/cart';
import { radius, sizes, spacing } from '../../../theme/metrics';
import { useColors, useSellerShades } from '../../../theme/theme';
import { MAX_SELLERS_WITHOUT_SEARCH } from '../../shared/sellerSearch';
import { useSellerShortlist } from '../hooks/useSellerShortlist';

/** Narrow enough that part of the next key shows, which tells the cashier that the row scrolls. */
const SCROLLING_KEY_WIDTH = 88;

interface SellerKeysProps {
  cartKind: CartKind;
  onSelect(sellerId: string): void;
}

/** The seller keys of the Custom sheet: a grid, or one scrolling row on a small phone. */
export function SellerKeys({ cartKind, onSelect }: SellerKeysProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isScrolling = useIsShortWindow();
  const gridKeyWidth = Math.floor(useTileSize().width);
  const width = isScrolling ? SCROLLING_KEY_WIDTH : gridKeyWidth;
  const { sellers, activeSeller, hasPicker, openPicker, openSellerForm } = useSellerShortlist(
    cartKind,
    onSelect,
  );

  const row = useRef<ScrollView>(null);
  const activeIndex = sellers.indexOf(activeSeller);
  // A tapped key is in view already, and scrolling would move the keys under the finger.
  const tappedSellerId = useRef<string | null>(null);
  useEffect(() => {
    if (tappedSellerId.current !== activeSeller.id) {
      const x = Math.max(activeIndex - 1, 0) * (SCROLLING_KEY_WIDTH + spacing.sm);
      row.current?.scrollTo({ x, animated: false });
    }
    tappedSellerId.current = null;
  }, [activeIndex, activeSeller.id]);

  const sellerKeys = sellers.map(seller => (
    <SellerKey
      key={seller.id}
      seller={seller}
      width={width}
      isActive={seller === activeSeller}
      onPress={() => {
        tappedSellerId.current = seller === activeSeller ? null : seller.id;
        onSelect(seller.id);
      }}
    />
  ));
  const actionKeyProps = { width, background: colors.surfaceVariant, foreground: colors.text };
  const pickerKey = hasPicker && (
    <Key {...actionKeyProps} icon="magnify" label={t('checkout.findSeller')} onPress={openPicker} />
  );
  const newSellerKey = !hasPicker && sellers.length < MAX_SELLERS_WITHOUT_SEARCH && (
    <Key
      {...actionKeyProps}
      icon="account-plus-outline"
      label={t('checkout.newSeller')}
      onPress={openSellerForm}
    />
  );

  return isScrolling ? (
    <View style={styles.row}>
      <ScrollView
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {sellerKeys}
        {newSellerKey}
      </ScrollView>
      {pickerKey}
    </View>
  ) : (
    <View style={[styles.row, styles.grid]}>
      {sellerKeys}
      {newSellerKey}
      {pickerKey}
    </View>
  );
}

interface SellerKeyProps {
  seller: Seller;
  width: number;
  isActive: boolean;
  onPress(): void;
}

function SellerKey({ seller, isActive, ...props }: SellerKeyProps) {
  const { fill, onFill, tint, onTint } = useSellerShades(seller.color);
  return (
    <Key
      {...props}
      icon="plus"
      label={seller.name}
      isSelected={isActive}
      background={isActive ? fill : tint}
      foreground={isActive ? onFill : onTint}
    />
  );
}

interface KeyProps {
  icon: IconName;
  label: string;
  width: number;
  background: string;
  foreground: string;
  isSelected?: boolean;
  onPress(): void;
}

function Key({ icon, label, width, background, foreground, isSelected, onPress }: KeyProps) {
  return (
    <Touchable
      label={label}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.key, { width, backgroundColor: background }]}
    >
      <Icon name={icon} size={18} customColor={foreground} />
      <Text variant="chip" numberOfLines={1} style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  grid: { flexWrap: 'wrap' },
  key: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.key,
  },
  label: { flexShrink: 1 },
});
