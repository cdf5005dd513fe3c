import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from './Field';
import { Icon } from '../ui/Icon';
import { SellerDot } from '../ui/SellerDot';
import { Touchable } from '../ui/Touchable';
import { joinLabel } from '../ui/joinLabel';
import { SELLER_COLOR_NAMES, SELLER_COLORS, type SellerColorName } from '../../domain/sellerColors';
import type { Seller } from '../../domain/types';
import { radius, spacing } from '../../theme/metrics';
import { useSellerShades } from '../../theme/theme';

const SWATCH_SIZE = 44;

interface ColorPickerProps {
  value: string;
  otherSellers: Seller[];
  onChange(color: string): void;
}

/** A color that exactly one other seller has shows that seller's initial. */
export function ColorPicker({ value, otherSellers, onChange }: ColorPickerProps) {
  const { t } = useTranslation();
  return (
    <Field label={t('sellerForm.color')}>
      <View role="radiogroup" aria-label={t('sellerForm.color')} style={styles.grid}>
        {SELLER_COLOR_NAMES.map(name => {
          const color = SELLER_COLORS[name];
          const owners = otherSellers.filter(seller => seller.color === color);
          return (
            <Swatch
              key={name}
              colorName={name}
              owner={owners.length === 1 ? owners[0] : undefined}
              isSelected={color === value}
              onPress={() => onChange(color)}
            />
          );
        })}
      </View>
    </Field>
  );
}

interface SwatchProps {
  colorName: SellerColorName;
  owner?: Seller;
  isSelected: boolean;
  onPress(): void;
}

function Swatch({ colorName, owner, isSelected, onPress }: SwatchProps) {
  const { t } = useTranslation();
  const { fill, onFill } = useSellerShades(SELLER_COLORS[colorName]);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={joinLabel(
        t(`colors.${colorName}`),
        owner && t('sellerForm.usedBy', { name: owner.name }),
      )}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.ring, isSelected && { borderColor: fill }]}>
        <View style={[styles.swatch, { backgroundColor: fill }]}>
          {isSelected && <Icon name="check-bold" size={24} customColor={onFill} />}
          {!isSelected && owner && <SellerDot seller={owner} size={SWATCH_SIZE} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xxs },
  cell: { width: '16.66%', alignItems: 'center' },
  ring: {
    padding: spacing.xxs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
