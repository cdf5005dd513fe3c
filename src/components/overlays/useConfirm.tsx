import { useTranslation } from 'react-i18next';
import { Dialog, type ConfirmOptions } from './Dialog';
import { useShowOverlay } from './OverlayProvider';

/** Returns a function that shows a dialog and resolves with the user's answer. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const showOverlay = useShowOverlay();
  return options =>
    new Promise(resolve =>
      showOverlay(close => (
        <Dialog
          {...options}
          onAnswer={isConfirmed => {
            close();
            resolve(isConfirmed);
          }}
        />
      )),
    );
}

/** Returns a function that calls `leave`, after confirmation when the form `isDirty`. */
export function useDiscardGuard(isDirty: boolean): (leave: () => void) => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return leave => {
    if (!isDirty) {
      leave();
      return;
    }
    void confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    }).then(isConfirmed => isConfirmed && leave());
  };
}
