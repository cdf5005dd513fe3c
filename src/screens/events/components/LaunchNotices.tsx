import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { cartLossDismissed } from '../../../state/slices/launch';
import { spacing } from '../../../theme/metrics';

/** Says what could not be read at launch. */
export function LaunchNotices() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { unreadableEventCount, isCartLost } = useAppSelector(state => state.launch);
  if (unreadableEventCount === 0 && !isCartLost) {
    return null;
  }
  return (
    <View style={styles.notices}>
      {unreadableEventCount > 0 && (
        <Banner message={t('damage.events', { count: unreadableEventCount })} />
      )}
      {isCartLost && (
        <Banner message={t('damage.cart')} onDismiss={() => dispatch(cartLossDismissed())} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, marginBottom: spacing.md },
});
