import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui/Banner';
import { useAppSelector } from '../../state/hooks';
import { selectUnreadableRecordCount } from '../../state/selectors/openEvent';

export function IncompleteTotalsBanner() {
  const { t } = useTranslation();
  const count = useAppSelector(selectUnreadableRecordCount);
  return count > 0 ? <Banner message={t('damage.records', { count })} /> : null;
}

/** Says that the quick items or the cash counts could not be read. */
export function UnreadableListBanner() {
  const { t } = useTranslation();
  const hasUnreadableList = useAppSelector(state => state.openEvent.hasUnreadableList);
  return hasUnreadableList ? <Banner message={t('damage.list')} /> : null;
}
