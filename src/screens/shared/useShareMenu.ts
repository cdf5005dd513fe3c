import { useTranslation } from 'react-i18next';
import { useMenu } from '../../components/overlays/useMenu';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../state/hooks';
import type { AppThunk } from '../../state/store';
import { useExport } from './useExport';

interface ShareOptions {
  messageDescription: string;
  createMessage(): string;
  fileDescription: string;
  exportFile: AppThunk<Promise<void>>;
}

/** Returns a function that offers to share a message or a CSV file. */
export function useShareMenu(options: ShareOptions): [show: () => void, isSharing: boolean] {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const dispatch = useAppDispatch();
  const showMenu = useMenu();
  const [runExport, isSharing] = useExport();

  const show = () =>
    showMenu(t('share.title'), [
      {
        label: t('share.message'),
        description: options.messageDescription,
        icon: 'message-text-outline',
        onPress: () => runExport(() => sharing.shareMessage(options.createMessage())),
      },
      {
        label: t('share.file'),
        description: options.fileDescription,
        icon: 'file-table-outline',
        onPress: () => runExport(() => dispatch(options.exportFile)),
      },
    ]);
  return [show, isSharing];
}
