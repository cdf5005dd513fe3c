import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useIsLargeText } from '../../../components/hooks/useIsLargeText';
import { ItemTile, TILE_COLUMN_COUNT, useTileSize } from '../../../components/money/ItemTile';
import { useShowOverlay } from '../../../components/overlays/OverlayProvider';
import { Icon } from '../../../components/ui/Icon';
import { SecondaryText, Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { QuickItem } from '../../../domain/types';
import { useAppSelector } from '../../../state/hooks';
import {
  selectQuickItemQuantity,
  selectQuickItemSeller,
  type CartKind,
} from '../../../state/selectors/cart';
import { selectQuickItems } from '../../../state/selectors/openEvent';
import { radius, spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import { QuickItemSheet } from '../../shared/QuickItemSheet';
import { useCartActions } from '../hooks/useCartActions';
import { CustomItemSheet } from './CustomItemSheet';

type Cell = QuickItem | 'custom' | 'firstItem';

interface QuickItemGridProps {
  cartKind: CartKind;
  onPay?(): void;
}

export function QuickItemGrid({ cartKind, onPay }: QuickItemGridProps) {
  const styles = useStyles();
  const items = useAppSelector(selectQuickItems);
  const cells: Cell[] = items.length > 0 ? ['custom', ...items] : ['custom', 'firstItem'];

  function renderCell({ item: cell }: { item: Cell }) {
    if (cell === 'custom') {
      return <CustomTile cartKind={cartKind} onPay={onPay} />;
    }
    return cell === 'firstItem' ? <FirstItemTile /> : <CartTile cartKind={cartKind} item={cell} />;
  }

  return (
    <FlatList
      data={cells}
      keyExtractor={cell => (typeof cell === 'string' ? cell : cell.id)}
      renderItem={renderCell}
      numColumns={TILE_COLUMN_COUNT}
      alwaysBounceVertical={false}
      persistentScrollbar
      style={styles.grid}
      contentContainerStyle={styles.content}
      columnWrapperStyle={styles.row}
    />
  );
}

/** Subscribes to its own seller and quantity, so a tap re-renders no other tile. */
function CartTile({ cartKind, item }: { cartKind: CartKind; item: QuickItem }) {
  const { addQuickItem } = useCartActions(cartKind);
  const seller = useAppSelector(state => selectQuickItemSeller(state, cartKind, item));
  const quantity = useAppSelector(state => selectQuickItemQuantity(state, cartKind, item.id));
  return (
    <ItemTile item={item} seller={seller} quantity={quantity} onPress={() => addQuickItem(item)} />
  );
}

function CustomTile({ cartKind, onPay }: QuickItemGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showOverlay = useShowOverlay();
  return (
    <Touchable
      label={t('checkout.custom')}
      onPress={() =>
        showOverlay(close => <CustomItemSheet cartKind={cartKind} onPay={onPay} onClose={close} />)
      }
      style={[styles.tile, styles.customTile, useTileSize()]}
    >
      <Icon name="dialpad" size={24} color="primaryText" />
      <TileLabel text={t('checkout.custom')} />
    </Touchable>
  );
}

function FirstItemTile() {
  const { t } = useTranslation();
  const styles = useStyles();
  const showOverlay = useShowOverlay();
  const { height } = useTileSize();
  return (
    <Touchable
      label={t('quickItems.add')}
      onPress={() => showOverlay(close => <QuickItemSheet onClose={close} />)}
      style={[styles.tile, styles.firstItemTile, { height }]}
    >
      <TileLabel text={`+ ${t('quickItems.add')}`} />
      <SecondaryText align="center" numberOfLines={2}>
        {t('checkout.firstItemHint')}
      </SecondaryText>
    </Touchable>
  );
}

function TileLabel({ text }: { text: string }) {
  return (
    <Text variant={useIsLargeText() ? 'tab' : 'chip'} color="primaryText" numberOfLines={1}>
      {text}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexGrow: 0, flexShrink: 1 },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  row: { gap: spacing.sm },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 2,
  },
  customTile: { borderColor: colors.primary, backgroundColor: colors.surface },
  firstItemTile: { flex: 1, borderStyle: 'dashed', borderColor: colors.outline },
}));
