import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';
import { ItemTile, TILE_COLUMN_COUNT } from '../../components/money/ItemTile';
import { useShowOverlay } from '../../components/overlays/OverlayProvider';
import { showToast } from '../../components/overlays/toast';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { SecondaryText } from '../../components/ui/Text';
import { getDefaultSeller } from '../../domain/quickItems';
import type { QuickItem } from '../../domain/types';
import { useErrorMessage } from '../../i18n/hooks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectEvent, selectQuickItems, selectSellersById } from '../../state/selectors/openEvent';
import { moveQuickItem } from '../../state/thunks/quickItems';
import { MOTION_DURATION_MS, spacing } from '../../theme/metrics';
import { UnreadableListBanner } from '../shared/UnreadableRecordBanners';
import { QuickItemSheet } from '../shared/QuickItemSheet';

export function QuickItemsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showOverlay = useShowOverlay();
  const getErrorMessage = useErrorMessage();
  const event = useAppSelector(selectEvent);
  const items = useAppSelector(selectQuickItems);
  const sellersById = useAppSelector(selectSellersById);
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  // The grid keeps a dragged order itself, so it is remounted when that order was not stored.
  const [failedMoveCount, setFailedMoveCount] = useState(0);

  // The tile follows the finger, so the release of a drag can also arrive as a tap.
  const isDragging = useRef(false);

  const renderTile = useCallback(
    ({ item }: { item: QuickItem }) => (
      <ItemTile
        item={item}
        seller={getDefaultSeller(item, sellersById)}
        onPress={() => {
          if (!isDragging.current) {
            showOverlay(close => <QuickItemSheet item={item} onClose={close} />);
          }
        }}
      />
    ),
    [sellersById, showOverlay],
  );

  function saveMove({ key, fromIndex, toIndex }: SortableGridDragEndParams<QuickItem>) {
    setTimeout(() => (isDragging.current = false));
    if (fromIndex !== toIndex) {
      dispatch(moveQuickItem(key, toIndex)).catch(error => {
        showToast({ tone: 'error', message: getErrorMessage(error) });
        setFailedMoveCount(count => count + 1);
      });
    }
  }

  return (
    <Screen
      header={<Header title={t('quickItems.title')} subtitle={event.name} />}
      footer={
        <Button
          flex={1}
          icon="plus"
          label={t('quickItems.add')}
          onPress={() => showOverlay(close => <QuickItemSheet onClose={close} />)}
        />
      }
    >
      <Animated.ScrollView ref={scrollView} contentContainerStyle={styles.content}>
        <UnreadableListBanner />
        {items.length === 0 ? (
          <EmptyState
            icon="view-grid-outline"
            title={t('quickItems.emptyTitle')}
            message={t('quickItems.emptyMessage')}
          />
        ) : (
          <>
            <SecondaryText align="center">{t('quickItems.hint')}</SecondaryText>
            <Sortable.Grid
              key={failedMoveCount}
              data={items}
              renderItem={renderTile}
              columns={TILE_COLUMN_COUNT}
              rowGap={spacing.sm}
              columnGap={spacing.sm}
              scrollableRef={scrollView}
              activationAnimationDuration={MOTION_DURATION_MS}
              dropAnimationDuration={MOTION_DURATION_MS}
              inactiveItemOpacity={1}
              itemEntering={null}
              itemExiting={null}
              onDragStart={() => (isDragging.current = true)}
              onDragEnd={saveMove}
            />
          </>
        )}
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
