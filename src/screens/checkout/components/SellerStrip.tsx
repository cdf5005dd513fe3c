import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { SellerDot } from '../../../components/ui/SellerDot';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { Seller } from '../../../domain/types';
import type { CartKind } from '../../../state/selectors/cart';
import { radius, sizes, spacing } from '../../../theme/metrics';
import { createThemedStyles, useSellerShades } from '../../../theme/theme';
import { useCartActions } from '../hooks/useCartActions';
import { useSellerShortlist } from '../hooks/useSellerShortlist';

/** With fewer sellers the strip has room for a chip that adds one. */
const FULL_STRIP_LENGTH = 5;
const DOT_SIZE = 24;

export function SellerStrip({ cartKind }: { cartKind: CartKind }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { selectSeller } = useCartActions(cartKind);
  const { sellers, activeSeller, hasPicker, openPicker, openSellerForm } = useSellerShortlist(
    cartKind,
    selectSeller,
  );
  return (
    <View style={styles.strip}>
      {sellers.map(seller => (
        <SellerChip
          key={seller.id}
          seller={seller}
          isActive={seller === activeSeller}
          onPress={() => selectSeller(seller.id)}
        />
      ))}
      {hasPicker && (
        <ActionChip icon="magnify" label={t('checkout.findSeller')} onPress={openPicker} />
      )}
      {sellers.length < FULL_STRIP_LENGTH && (
        <ActionChip
          icon="account-plus-outline"
          label={t(sellers.length === 1 ? 'sellerForm.newTitle' : 'checkout.newSeller')}
          onPress={openSellerForm}
        />
      )}
    </View>
  );
}

interface SellerChipProps {
  seller: Seller;
  isActive: boolean;
  onPress(): void;
}

function SellerChip({ seller, isActive, onPress }: SellerChipProps) {
  const styles = useStyles();
  const { fill, onFill } = useSellerShades(seller.color);
  return (
    <Touchable
      role="radio"
      aria-checked={isActive}
      label={seller.name}
      onPress={onPress}
      style={[styles.chip, isActive && { backgroundColor: fill, borderColor: fill }]}
    >
      <View style={styles.dot}>
        {isActive ? (
          <Icon name="check-circle" size={DOT_SIZE + spacing.xxs} customColor={onFill} />
        ) : (
          <SellerDot seller={seller} size={DOT_SIZE} />
        )}
      </View>
      <Text variant="secondaryStrong" numberOfLines={1} style={isActive && { color: onFill }}>
        {seller.name}
      </Text>
    </Touchable>
  );
}

interface ActionChipProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

function ActionChip({ icon, label, onPress }: ActionChipProps) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={[styles.chip, styles.actionChip]}>
      <Icon name={icon} size={DOT_SIZE} color="primaryText" />
      <Text variant="tab" color="primaryText" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    gap: spacing.sm - spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  chip: {
    flex: 1,
    minHeight: sizes.sellerChip,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.key,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  actionChip: { borderColor: colors.primaryTint, backgroundColor: colors.primaryTint },
  dot: { height: DOT_SIZE + spacing.xxs, justifyContent: 'center' },
}));
