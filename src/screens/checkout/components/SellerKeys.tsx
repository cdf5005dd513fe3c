import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsShortWindow } from '../../../components/hooks/useIsShortWindow';
import { useTileSize } from '../../../components/money/ItemTile';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { isNumericName } from '../../../domain/text';
import type { Seller } from '../../../domain/types';
import type { CartKind } from '../../../state/selectors/cart';
import { radius, sizes, spacing } from '../../../theme/metrics';
import { useColors, useSellerShades } from '../../../theme/theme';
import { MAX_SELLERS_WITHOUT_SEARCH } from '../../shared/sellerSearch';
import { useSellerShortlist } from '../hooks/useSellerShortlist';

interface SellerKeysProps {
  cartKind: CartKind;
  onSelect(sellerId: string): void;
}

/** The seller keys of the Custom sheet: a grid, or one row of narrow keys on a small phone. */
export function SellerKeys({ cartKind, onSelect }: SellerKeysProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isSingleRow = useIsShortWindow();
  const { sellers, activeSeller, hasPicker, openPicker, openSellerForm } = useSellerShortlist(
    cartKind,
    onSelect,
  );
  const actionColors = { background: colors.surfaceVariant, foreground: colors.text };

  return (
    <View style={isSingleRow ? styles.row : styles.grid}>
      {sellers.map(seller => (
        <SellerKey
          key={seller.id}
          seller={seller}
          isActive={seller === activeSeller}
          onPress={() => onSelect(seller.id)}
        />
      ))}
      {hasPicker && (
        <Key
          {...actionColors}
          icon="magnify"
          label={t('checkout.findSeller')}
          onPress={openPicker}
        />
      )}
      {!hasPicker && sellers.length < MAX_SELLERS_WITHOUT_SEARCH && (
        <Key
          {...actionColors}
          icon="account-plus-outline"
          label={t('checkout.newSeller')}
          onPress={openSellerForm}
        />
      )}
    </View>
  );
}

interface SellerKeyProps {
  seller: Seller;
  isActive: boolean;
  onPress(): void;
}

function SellerKey({ seller, isActive, onPress }: SellerKeyProps) {
  const { fill, onFill, tint, onTint } = useSellerShades(seller.color);
  return (
    <Key
      // Beside the keypad, "+ 3" would read as arithmetic.
      icon={isNumericName(seller.name) ? 'account' : 'plus'}
      label={seller.name}
      isSelected={isActive}
      background={isActive ? fill : tint}
      foreground={isActive ? onFill : onTint}
      onPress={onPress}
    />
  );
}

interface KeyProps {
  icon: IconName;
  label: string;
  background: string;
  foreground: string;
  isSelected?: boolean;
  onPress(): void;
}

function Key({ icon, label, background, foreground, isSelected, onPress }: KeyProps) {
  const isNarrow = useIsShortWindow();
  const width = Math.floor(useTileSize().width);
  return (
    <Touchable
      label={label}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[
        styles.key,
        isNarrow ? styles.narrowKey : [styles.wideKey, { width }],
        { backgroundColor: background },
      ]}
    >
      <Icon name={icon} size={isNarrow ? 16 : 18} customColor={foreground} />
      <Text
        variant={isNarrow ? 'secondaryStrong' : 'chip'}
        numberOfLines={1}
        style={[styles.label, { color: foreground }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  key: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.key,
  },
  narrowKey: { flex: 1 },
  wideKey: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
