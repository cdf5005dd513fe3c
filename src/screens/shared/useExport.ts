import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../components/hooks/useAsyncAction';

const waitForNextFrame = () => new Promise(resolve => requestAnimationFrame(resolve));

/** Runs an export or share, with a busy state and the export failure toast. */
export function useExport(): [run: (share: () => Promise<void>) => void, isExporting: boolean] {
  const { t } = useTranslation();
  return useAsyncAction(async (share: () => Promise<void>) => {
    // Building a large file blocks the JavaScript thread, so the busy state is drawn first.
    await waitForNextFrame();
    await share();
  }, t('errors.exportFailed'));
}
